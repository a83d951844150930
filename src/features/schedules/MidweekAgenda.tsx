import { Fragment, type ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { SectionLabel } from '../../components/Headings';
import { useLocale } from '../../i18n';
import { type Agenda, getAgendaItemTitle } from './agenda';
import type { PartEditor } from './partEditor';
import { PartRow } from './PartRow';
import { buildRowKeys } from './rowKeys';
import { groupBySection, SECTION_STYLES } from './sections';

/** Rows are keyed by part type, not by id, so that a change of week reuses their native views. */
export function MidweekAgenda({ agenda, editor }: { agenda: Agenda; editor?: PartEditor }): ReactElement {
  const { t } = useLocale();
  const { meeting, counselorPart } = agenda;
  return (
    <>
      {meeting.bibleReading ? <SectionLabel icon="book" label={meeting.bibleReading} /> : null}
      {groupBySection(agenda.items).map((items, index) => {
        const { section } = items[0];
        const rowKeys = buildRowKeys(items.map(({ part }) => part.type));
        return (
          <Fragment key={index}>
            {section !== 'opening' && (
              <SectionLabel {...SECTION_STYLES[section]} label={t(`schedules.sections.${section}`)} />
            )}
            <RowCard>
              {items.map((item, rowIndex) => (
                <PartRow
                  key={rowKeys[rowIndex]}
                  meeting={meeting}
                  part={item.part}
                  title={getAgendaItemTitle(item, t)}
                  startTime={item.startTime}
                  editor={editor}
                />
              ))}
              {index === 0 && counselorPart && meeting.classroomCount > 0 && (
                <PartRow
                  meeting={meeting}
                  part={counselorPart}
                  title={t('schedules.partTypes.counselor')}
                  editor={editor}
                />
              )}
            </RowCard>
          </Fragment>
        );
      })}
    </>
  );
}
