export const systemClock = {
  getTime: () => Date.now(),

  /** Calls `callback` after `delayMs`, and returns a function that cancels the call. */
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
