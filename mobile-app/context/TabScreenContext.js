import { createContext } from 'react';

/** `{ dueCount }` inside the screens that the floating tab bar overlaps, and null elsewhere. */
export const TabScreenContext = createContext(null);
