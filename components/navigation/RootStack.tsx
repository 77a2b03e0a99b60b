import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

export function RootStack(): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return <Stack screenOptions={{ headerShown: false }} />;
}
