import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormFields } from '../../components/form/FormFields';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../i18n';
import { listSelectableTypes, PART_RULES } from './partForm';
import { PART_TYPES } from './partTypes';
import type { ProgrammePart } from './programmeParser';

const NUMBERED_TYPES = listSelectableTypes('midweek').filter(type => PART_TYPES[type].isNumbered);

interface ProgrammePartSheetProps {
  part: ProgrammePart;
  onSave: (part: ProgrammePart) => void;
  /** Absent while the part is being added. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Corrects one part of a pasted programme. */
export function ProgrammePartSheet({
  part,
  onSave,
  onRemove,
  onClose,
}: ProgrammePartSheetProps): ReactElement {
  const { t } = useLocale();
  const form = useForm({ defaultValues: part });

  function savePart(values: ProgrammePart): void {
    onClose();
    onSave({ ...values, title: values.title.trim() });
  }

  function removePart(): void {
    onClose();
    onRemove?.();
  }

  return (
    <Sheet
      title={t(onRemove ? 'schedules.part.edit' : 'schedules.part.add')}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onRemove && <Button variant="danger" label={t('common.remove')} onPress={removePart} />}
          <Button label={t('common.done')} onPress={form.handleSubmit(savePart)} />
        </ButtonRow>
      }
    >
      <FormFields
        form={form}
        fields={[
          {
            kind: 'select',
            name: 'type',
            label: t('schedules.part.type'),
            options: NUMBERED_TYPES.map(value => ({ value, label: t(`schedules.partTypes.${value}`) })),
          },
          { kind: 'text', name: 'title', label: t('schedules.part.title'), rules: PART_RULES.title },
          { kind: 'number', name: 'minutes', label: t('schedules.part.minutes'), rules: PART_RULES.minutes },
        ]}
      />
    </Sheet>
  );
}
