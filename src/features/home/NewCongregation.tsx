import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectCongregation } from '../../store/selectors';
import { describeMeetingSlot, selectThisWeekSlots } from './meetings';

/** Home while the founding admin is the only person. An admin cannot sign in without a second factor. */
export function NewCongregation(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { name } = useAppSelector(selectCongregation);
  const slots = useAppSelector(selectThisWeekSlots);
  const parts = useTable('parts');
  return (
    <>
      <EmptyState icon="people" title={t('home.new.title', { name })} message={t('home.new.message')}>
        <Button label={t('home.new.addPeople')} onPress={() => navigation.navigate('People')} />
        <Button
          variant="text"
          label={t('home.new.import')}
          onPress={() => navigation.navigate('ImportFile', { kind: 'people' })}
        />
      </EmptyState>
      <SectionTitle title={t('common.thisWeek')} />
      <RowCard>
        {slots.map(slot => (
          <ListRow
            key={slot.kind}
            leading={<DateTile date={slot.date} />}
            title={t(`schedules.meetingNames.${slot.kind}`)}
            subtitle={joinDetails([slot.time, describeMeetingSlot(slot, locale, parts)])}
            onPress={() => openTab('Schedules', { tab: slot.kind, weekStart: slot.weekStart })}
          />
        ))}
      </RowCard>
      <RowCard>
        <ListRow icon="shield-checkmark" iconColor="success" title={t('home.new.twoStepOn')} />
      </RowCard>
    </>
  );
}
