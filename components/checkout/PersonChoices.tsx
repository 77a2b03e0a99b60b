import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PersonPickerSheet } from '@/components/pickers/PersonPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { listRecentRecipients, type Recipient } from '@/db/checkout/recent-recipients';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfile } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';
import { useTheme } from '@/hooks/useTheme';

type PersonChoicesProps = {
  readonly personId: string | null;
  /** The present holder, in a transfer. */
  readonly excludedId: string | null;
  readonly onChange: (personId: string) => void;
};

const RECENT_COUNT = 3;
const AVATAR_SIZE = 52;
/** At the default text size. A narrower window shows one recipient fewer. */
const FULL_ROW_MIN_WIDTH = 360;

/** Recent recipients, the user and a search. A person who was found by searching takes the first position. */
export function PersonChoices({ personId, excludedId, onChange }: PersonChoicesProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { colors, shadows } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const shownCount = width / fontScale < FULL_ROW_MIN_WIDTH ? RECENT_COUNT - 1 : RECENT_COUNT;
  const profile = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedPerson = useRow('user_profiles', personId).data;
  const recentPeople =
    useDatabaseQuery(['recentRecipients'], (reader) =>
      listRecentRecipients(reader, profile.id, RECENT_COUNT + 1),
    ).data?.filter(({ id }) => id !== excludedId) ?? [];
  const isListed = [profile, ...recentPeople.slice(0, shownCount)].some(({ id }) => id === personId);
  const otherPeople = selectedPerson && !isListed ? [selectedPerson, ...recentPeople] : recentPeople;

  function renderPerson({ id, display_name }: Recipient): ReactElement {
    const isSelected = id === personId;
    const caption = id === profile.id ? t('common:values.me') : display_name.split(' ')[0];
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={isSelected}
        aria-label={id === profile.id ? caption : display_name}
        onPress={() => onChange(id)}
        style={styles.choice}
      >
        <Avatar name={display_name} size={AVATAR_SIZE} isSelected={isSelected} />
        <Caption isSelected={isSelected}>{caption}</Caption>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {[...otherPeople.slice(0, shownCount), profile].filter(({ id }) => id !== excludedId).map(renderPerson)}
      <Touchable
        aria-label={t('checkOut.searchPeople')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.choice}
      >
        <View
          style={[
            styles.search,
            { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card },
          ]}
        >
          <Icon name="search" size={22} />
        </View>
        <Caption isSelected={false}>{t('common:actions.search')}</Caption>
      </Touchable>
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={t('checkOut.recipient')}
        excludedId={excludedId}
        selectedIds={personId === null ? [] : [personId]}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

function Caption({
  isSelected,
  children,
}: {
  readonly isSelected: boolean;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <Text variant={isSelected ? 'labelStrong' : 'label'} numberOfLines={1} isCentered>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: AVATAR_SIZE + SPACING.xs,
    maxWidth: '28%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  search: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
  },
});
