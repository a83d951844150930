import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { RadioRow } from '../../components/ChoiceRows';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { getAgendaItemTitle, getRoomName } from '../schedules/agenda';
import { ExportSheet } from './ExportSheet';
import { buildSingleSlipDocument } from './slipDocument';
import { listSlips } from './slips';

/** Exports the slip of one student part, for the student of the chosen room. */
export function SlipExportSheet({ partId, onClose }: { partId: string; onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const [chosenRoom, setChosenRoom] = useState<number>();
  const meeting = findRecord(tables.meetings, findRecord(tables.parts, partId)?.meetingId);
  const slips = listSlips(tables.parts, meeting ? [meeting] : []).filter(
    ({ item }) => item.part.id === partId,
  );
  const slip = slips.find(({ room }) => room === chosenRoom) ?? slips[0];
  const isEmpty = slips.length === 0;

  return (
    <ExportSheet
      title={t('printing.slip.sheetTitle')}
      summary={isEmpty ? t('printing.slip.noStudent') : getPersonName(tables.people, slip.studentId, locale)}
      details={
        isEmpty
          ? undefined
          : joinDetails([locale.formatDate(slip.meeting.date, 'dayMonth'), getAgendaItemTitle(slip.item, t)])
      }
      isEmpty={isEmpty}
      buildDocument={context => buildSingleSlipDocument(context, slip)}
      onClose={onClose}
    >
      {slips.length > 1 && (
        <RowCard>
          {slips.map(({ room }) => (
            <RadioRow
              key={room}
              title={getRoomName(room, locale.t)}
              isChecked={room === slip.room}
              onChange={() => setChosenRoom(room)}
            />
          ))}
        </RowCard>
      )}
    </ExportSheet>
  );
}
