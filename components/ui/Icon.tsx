import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { getToneColor, type TextTone } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { readonly name: IconName; readonly size?: number; readonly tone?: TextTone };

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

/** Decorative: screen readers skip it, so its parent carries the label. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={getToneColor(useTheme(), tone)} aria-hidden />;
}
