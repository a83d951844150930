import { ENUM_VALUES } from '../../api/metadata';
import type { Translate } from '../../i18n';

export function describeRights(rights: string[], t: Translate): string {
  const granted = ENUM_VALUES.Right.filter(right => rights.includes(right));
  if (granted.length === ENUM_VALUES.Right.length) {
    return t('admin.access.allAreas');
  }
  return granted.map(right => t(`admin.rights.${right}`)).join(', ') || t('admin.access.noAreas');
}
