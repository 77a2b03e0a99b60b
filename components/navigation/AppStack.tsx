import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The stack of every signed-in route. A route needs no entry here. */
export function AppStack(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { paddingLeft: insets.left, paddingRight: insets.right },
      }}
    />
  );
}
