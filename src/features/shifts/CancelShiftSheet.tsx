import type { ReactElement } from 'react';

import type { ShiftSlot } from '../../api/types';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useSubmitFormMutation } from '../../store/hooks';
import { cancelShift } from './mutations';
import { describeSlot } from './shiftText';

interface CancelShiftSheetProps {
  slot: ShiftSlot;
  onCancelled: () => void;
  onClose: () => void;
}

/** Confirms the cancellation of a slot, or of the rest of its series. */
export function CancelShiftSheet({ slot, onCancelled, onClose }: CancelShiftSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const description = describeSlot(slot, locale);

  async function cancelSlots(includesFollowing: boolean): Promise<void> {
    onClose();
    if (await submitMutation(cancelShift, { slotId: slot.id, includesFollowing, description })) {
      showToast(t('shifts.cancelled'));
      onCancelled();
    }
  }

  const footer = (
    <>
      <Button label={t('shifts.cancellation.one')} onPress={() => cancelSlots(false)} />
      {slot.repeatRuleId !== null && (
        <Button
          variant="danger"
          label={t('shifts.cancellation.following')}
          onPress={() => cancelSlots(true)}
        />
      )}
      <Button variant="text" label={t('shifts.cancellation.keep')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('shifts.cancellation.title')} subtitle={description} onClose={onClose} footer={footer}>
      <Text color="textMuted">{t('shifts.cancellation.message')}</Text>
    </Sheet>
  );
}
