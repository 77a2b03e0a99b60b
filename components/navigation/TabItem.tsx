import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAB_ROLE } from '@/components/navigation/tab-accessibility';
import type { Tab } from '@/components/navigation/tabs';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type TabItemProps = { readonly tab: Tab; readonly bar: BottomTabBarProps };

const MAX_BADGE_COUNT = 99;

export function TabItem({ tab, bar: { state, descriptors, navigation } }: TabItemProps): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const route = state.routes.find(({ name }) => name === tab.routeName);
  if (route === undefined) return null;

  const isActive = state.routes[state.index] === route;
  const tone = isActive ? 'brand' : 'secondary';
  const label = t(`tabs.${tab.routeName}`);
  const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

  const openTab = (): void => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      // The label barely scales, so iOS shows it enlarged during a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={openTab}
      style={styles.item}
    >
      <View>
        <Icon name={isActive ? tab.activeIcon : tab.icon} size={23} tone={tone} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: tones.danger.foreground }]}>
            <Text variant="micro" tone="onPrimary" allowFontScaling={false} style={styles.label}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 1, minHeight: SIZES.tabBar },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    alignItems: 'center',
    minWidth: 16,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
});
