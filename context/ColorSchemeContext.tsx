import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

/** The colour scheme of a subtree. A screen such as the camera provides its own. */
export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

/** Subscribes to the device's scheme once for the whole app. */
export function DeviceColorSchemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}
