import { createContext } from 'react';

/** True inside the screens that the floating tab bar overlaps. */
export const TabScreenContext = createContext(false);
