import { isIconName, type IconName } from '@/components/ui/Icon';

/** The icons that a supervisor can give a category. Each has a label in the `templates` namespace. */
export const CATEGORY_ICONS = [
  'pricetag-outline',
  'laptop-outline',
  'desktop-outline',
  'tablet-portrait-outline',
  'phone-portrait-outline',
  'print-outline',
  'server-outline',
  'wifi-outline',
  'tv-outline',
  'videocam-outline',
  'camera-outline',
  'headset-outline',
  'car-outline',
  'bus-outline',
  'bicycle-outline',
  'hammer-outline',
  'construct-outline',
  'flash-outline',
  'water-outline',
  'flame-outline',
  'snow-outline',
  'leaf-outline',
  'bed-outline',
  'file-tray-stacked-outline',
  'library-outline',
  'restaurant-outline',
  'medkit-outline',
  'flask-outline',
  'musical-notes-outline',
  'football-outline',
] as const satisfies readonly IconName[];

export function getCategoryIcon(icon: string | null | undefined): IconName {
  return icon && isIconName(icon) ? icon : CATEGORY_ICONS[0];
}
