import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { MeetingKind } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useLocale } from '../../i18n';

function PartButtonsView({ meetingId, kind }: { meetingId: string; kind: MeetingKind }): ReactElement {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="text"
        icon="add"
        label={t('schedules.part.add')}
        onPress={() => navigate('PartForm', { meetingId })}
      />
      {kind === 'midweek' ? (
        <Button
          variant="text"
          icon="swap-vertical"
          label={t('schedules.order.title')}
          onPress={() => navigate('PartOrder', { meetingId })}
        />
      ) : (
        <Button
          variant="text"
          icon="car-outline"
          label={t('schedules.talks.addOutgoing')}
          onPress={() => navigate('PartForm', { meetingId, type: 'outgoing_talk' })}
        />
      )}
    </ButtonRow>
  );
}

/** The editor's buttons below an agenda. */
export const PartButtons = memo(PartButtonsView);
