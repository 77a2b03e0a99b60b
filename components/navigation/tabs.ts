import type { IconName } from '@/components/ui/Icon';

export type Tab = {
  readonly routeName: 'index' | 'register' | 'tasks' | 'stock' | 'verification' | 'services';
  readonly icon: IconName;
  readonly activeIcon: IconName;
};

export const LEADING_TABS: readonly Tab[] = [
  { routeName: 'index', icon: 'home-outline', activeIcon: 'home' },
  { routeName: 'register', icon: 'pricetag-outline', activeIcon: 'pricetag' },
];

export const TRAILING_TABS: readonly Tab[] = [
  { routeName: 'tasks', icon: 'checkmark-circle-outline', activeIcon: 'checkmark-circle' },
  { routeName: 'stock', icon: 'cube-outline', activeIcon: 'cube' },
];

/** Phones reach the last two from Home. */
export const ALL_TABS: readonly Tab[] = [
  ...LEADING_TABS,
  ...TRAILING_TABS,
  { routeName: 'verification', icon: 'shield-checkmark-outline', activeIcon: 'shield-checkmark' },
  { routeName: 'services', icon: 'construct-outline', activeIcon: 'construct' },
];
