import { createContext } from 'react';

/** The height at the bottom of a screen frame that the tab bar or the home indicator covers. */
export const BottomClearanceContext = createContext(0);
