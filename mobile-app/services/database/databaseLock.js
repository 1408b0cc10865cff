/** A phone runs one instance of the app, so the database is always free. */
export const acquireDatabaseLock = () => Promise.resolve();
