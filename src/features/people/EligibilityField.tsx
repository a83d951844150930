import type { ReactElement } from 'react';

import type { Eligibility } from '../../api/types';
import { ChipsField, SelectField } from '../../components/form/PickerFields';
import { SectionTitle } from '../../components/Headings';
import { useLocale } from '../../i18n';
import { ELIGIBILITY_AREAS, ELIGIBILITY_PRESETS, PRESET_NAMES } from './eligibility';

interface EligibilityFieldProps {
  value: Eligibility[];
  onChange: (value: Eligibility[]) => void;
}

/** A preset that fills in the usual assignments, above a chip for each assignment. */
export function EligibilityField({ value, onChange }: EligibilityFieldProps): ReactElement {
  const { t } = useLocale();
  const presetName = PRESET_NAMES.find(name => {
    const preset = ELIGIBILITY_PRESETS[name];
    return preset.length === value.length && preset.every(item => value.includes(item));
  });
  return (
    <>
      <SectionTitle
        title={t('people.eligibleFor')}
        action={value.length > 0 ? { label: t('common.clear'), onPress: () => onChange([]) } : undefined}
      />
      <SelectField
        label={t('people.preset.label')}
        hint={t('people.preset.hint')}
        value={presetName}
        options={PRESET_NAMES.map(name => ({ value: name, label: t(`people.preset.${name}`) }))}
        onChange={name => name && onChange(ELIGIBILITY_PRESETS[name])}
      />
      {ELIGIBILITY_AREAS.map(area => (
        <ChipsField
          key={area.name}
          label={t(`people.areas.${area.name}`)}
          value={value}
          onChange={onChange}
          options={area.values.map(item => ({ value: item, label: t(`people.eligibility.${item}`) }))}
        />
      ))}
    </>
  );
}
