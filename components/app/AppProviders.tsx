import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { FONT_ASSETS } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/hooks/useTheme';
import { i18n, restoreLanguage } from '@/locales/i18n';

/** Renders `children` once the fonts and the language are ready. expo-router supplies the safe area provider. */
export function AppProviders({ children }: { readonly children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);

  useEffect(() => {
    void restoreLanguage(services.settingsStorage, services.getDeviceLocales()).finally(() =>
      setIsLanguageRestored(true),
    );
  }, [services]);

  if (!isLanguageRestored || (!areFontsLoaded && fontError === null)) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
          >
            <StatusBar style="auto" />
            {children}
            <FeedbackHost />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
