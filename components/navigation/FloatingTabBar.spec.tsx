import { screen, within } from '@testing-library/react-native';
import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { ALL_TABS } from '@/components/navigation/tabs';
import { renderScreen } from '@/tests/support/render-screen';

it('gives VoiceOver a tab bar of buttons with the active one selected', async () => {
  const routes = ALL_TABS.map(({ routeName }) => ({ key: routeName, name: routeName }));
  const props = { state: { index: 0, routes }, descriptors: {} } as BottomTabBarProps;
  await renderScreen(<FloatingTabBar {...props} />);

  const tabBar = within(screen.UNSAFE_getByProps({ accessibilityRole: 'tabbar' }));

  expect(tabBar.getByRole('button', { name: 'Home' })).toBeSelected();
});
