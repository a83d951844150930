import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import type { Part } from '../../api/types';
import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { FormFields } from '../../components/form/FormFields';
import { useLocale } from '../../i18n';
import { filterByQuery } from '../../lib/search';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectVisitors } from './talks';

const MAX_SUGGESTION_COUNT = 8;
const RULES = FIELD_RULES.PartInput;

interface VisitorFieldsProps {
  form: UseFormReturn<Part>;
  part: Part;
  onChange: (values: Partial<Part>) => void;
}

/** A visiting speaker's name and congregation, with the earlier visitors that match what is typed. */
export function VisitorFields({ form, part, onChange }: VisitorFieldsProps): ReactElement {
  const { t } = useLocale();
  const visitors = useAppSelector(selectVisitors);
  const isKnownVisitor = visitors.some(
    ({ name, congregation }) => name === part.speakerExternal && congregation === part.externalCongregation,
  );
  const suggestions = isKnownVisitor
    ? []
    : filterByQuery(visitors, part.speakerExternal, ({ name, congregation }) => `${name} ${congregation}`);
  return (
    <>
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'speakerExternal',
            label: t('schedules.part.visitor'),
            rules: RULES.speakerExternal,
            input: {
              autoCapitalize: 'words',
              autoCorrect: false,
              placeholder: t('schedules.part.visitorPlaceholder'),
            },
          },
        ]}
      />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ name, congregation }) => (
            <Chip
              key={name}
              label={joinDetails([name, congregation])}
              isSelected={false}
              onPress={() => onChange({ speakerExternal: name, externalCongregation: congregation })}
            />
          ))}
        </ChipBar>
      )}
      <FormFields
        form={form}
        fields={[
          part.speakerExternal !== '' && {
            kind: 'text',
            name: 'externalCongregation',
            label: t('schedules.part.visitorCongregation'),
            rules: RULES.externalCongregation,
            input: { autoCapitalize: 'words', placeholder: t('common.optional') },
          },
        ]}
      />
    </>
  );
}
