import type { IconName } from '../../components/Icon';
import type { NotificationCategory } from './types';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  parts: 'calendar-outline',
  duties: 'construct-outline',
  shifts: 'walk-outline',
  notices: 'megaphone-outline',
  reports: 'document-text-outline',
  territories: 'map-outline',
  alerts: 'alert-circle-outline',
};
