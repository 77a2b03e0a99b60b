import type { IconName } from '@/components/ui/Icon';
import type { Location } from '@/domain/rows';

export const LOCATION_ICONS: Record<Location['kind'], IconName> = {
  site: 'map-outline',
  building: 'business-outline',
  room: 'location-outline',
  store: 'cube-outline',
};
