import type { Translate } from '../../i18n';

export function getRoomName(room: number, t: Translate): string {
  return room === 0 ? t('schedules.rooms.main') : t('schedules.rooms.classroom', { number: room });
}
