import type { ReactElement } from 'react';

import { Text, type TextProps } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { getPersonName } from '../people/selectors';

/** A person's name, which is "You" in the accent colour for the viewer. */
export function PersonName({
  personId,
  ...textProps
}: TextProps & { personId: string | null }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isViewer = useAppSelector(selectViewerId) === personId;
  const name = useAppSelector(state => getPersonName(state.sync.tables.people, personId, locale));
  if (isViewer) {
    return (
      <Text
        {...textProps}
        variant={textProps.variant === 'secondary' ? 'secondaryStrong' : textProps.variant}
        color="accent"
      >
        {t('common.you')}
      </Text>
    );
  }
  return (
    <Text {...textProps} color={name ? textProps.color : 'textMuted'}>
      {name || t('schedules.unassigned')}
    </Text>
  );
}
