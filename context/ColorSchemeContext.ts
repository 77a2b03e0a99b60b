import { createContext } from 'react';

/** Overrides the device's colour scheme for a subtree, such as a camera screen. */
export const ColorSchemeContext = createContext<'light' | 'dark' | null>(null);
