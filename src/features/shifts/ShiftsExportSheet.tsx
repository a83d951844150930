import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { CheckboxRow } from '../../components/ChoiceRows';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { useLocale } from '../../i18n';
import { toggleItem } from '../../lib/collections';
import { addMonths } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { ExportSheet } from '../printing/ExportSheet';
import { selectShifts } from './selectors';
import { SHIFT_KINDS } from './shiftRules';
import { buildShiftsDocument, filterShifts } from './shiftsDocument';

export function ShiftsExportSheet({
  initialMonth,
  onClose,
}: {
  initialMonth: string;
  onClose: () => void;
}): ReactElement {
  const { t, formatMonth } = useLocale();
  const [month, setMonth] = useState(initialMonth);
  const [checkedKinds, setCheckedKinds] = useState([...SHIFT_KINDS]);
  const selection = { month, kinds: SHIFT_KINDS.filter(kind => checkedKinds.includes(kind)) };
  const count = filterShifts(useAppSelector(selectShifts), selection).length;

  return (
    <ExportSheet
      title={t('shifts.printMonth')}
      summary={t('shifts.shiftCount', { count })}
      isEmpty={count === 0}
      action="print"
      buildDocument={context => buildShiftsDocument(context, selection)}
      onClose={onClose}
    >
      <PeriodSwitcher
        unit="month"
        title={formatMonth(month)}
        onStep={step => setMonth(addMonths(month, step))}
      />
      <RowCard>
        {SHIFT_KINDS.map(kind => (
          <CheckboxRow
            key={kind}
            title={t(`shifts.sections.${kind}`)}
            isChecked={checkedKinds.includes(kind)}
            onChange={() => setCheckedKinds(toggleItem(checkedKinds, kind))}
          />
        ))}
      </RowCard>
    </ExportSheet>
  );
}
