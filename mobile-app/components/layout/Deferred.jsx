import { useDeferredValue } from 'react';

/** Renders `fallback` at first, and mounts `children` in an interruptible background render. */
export function Deferred({ fallback = null, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}
