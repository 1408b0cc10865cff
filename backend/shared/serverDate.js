/** Returns the UTC date of the instant `now`, for work that has no device's `today`. */
export const getServerDate = (now) => new Date(now).toISOString().slice(0, 10);
