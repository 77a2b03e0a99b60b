import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/utils/get-initials';

type AvatarProps = {
  readonly name: string;
  readonly size?: number;
  /** Defaults to a tone derived from `name`. */
  readonly tone?: Tone;
  readonly isSelected?: boolean;
};

const AVATAR_TONES: readonly Tone[] = ['brand', 'info', 'warning', 'success'];

function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'brand';
}

/** Decorative: show or announce `name` beside it. */
export function Avatar({
  name,
  size = 40,
  tone = getNameTone(name),
  isSelected = false,
}: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.primary,
    outlineColor: tones.brand.foreground,
    ...styles.ring,
  };

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].tint },
        isSelected && selectedStyle,
      ]}
    >
      <Text
        variant={size > 48 ? 'headline' : 'labelStrong'}
        tone={isSelected ? 'onPrimary' : tone}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  ring: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2 },
});
