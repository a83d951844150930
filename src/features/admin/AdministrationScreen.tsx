import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { SectionLabel } from '../../components/Headings';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useCopyText } from '../../components/useCopyText';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectCongregation, selectViewerId } from '../../store/selectors';
import { selectSortedPeople } from '../people/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { PersonSheet } from './PersonSheet';

export function AdministrationScreen(): ReactElement {
  const locale = useLocale();
  const { t, formatWeekday } = locale;
  const navigation = useNavigation();
  const { id, name, code, midweekDay, midweekTime, weekendDay, weekendTime } =
    useAppSelector(selectCongregation);
  const viewerId = useAppSelector(selectViewerId);
  const otherPeople = useAppSelector(state => selectSortedPeople(state, locale)).filter(
    person => person.id !== viewerId,
  );
  const copyText = useCopyText();
  const [isPickingPerson, setIsPickingPerson] = useState(false);
  const meetingTimes = `${formatWeekday(midweekDay)}\u00A0${midweekTime} · ${formatWeekday(weekendDay)}\u00A0${weekendTime}`;

  return (
    <Screen title={t('admin.title')} subtitle={name}>
      <RowCard>
        <ListRow
          icon="business-outline"
          title={t('admin.details.title')}
          subtitle={capitalizeText(meetingTimes)}
          trailing={<WaitingBadge recordId={id} />}
          onPress={() => navigation.navigate('CongregationForm')}
        />
        {code && (
          <ListRow
            icon="keypad-outline"
            title={t('people.code.congregation')}
            subtitle={code}
            accessory={<Icon name="copy-outline" />}
            onPress={() => copyText(code)}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t('admin.access.title')}
          subtitle={t('admin.access.subtitle')}
          onPress={() => navigation.navigate('AccessList')}
        />
      </RowCard>

      <SectionLabel label={t('admin.security')} />
      <RowCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('admin.factor.title')}
          subtitle={t('admin.factor.subtitle')}
          onPress={() => navigation.navigate('SecondFactor')}
        />
        <ListRow
          icon="time-outline"
          title={t('admin.audit.title')}
          subtitle={t('admin.audit.subtitle')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </RowCard>

      <SectionLabel label={t('admin.data')} />
      <RowCard>
        <ListRow
          icon="download-outline"
          title={t('admin.export.title')}
          subtitle={t('admin.export.subtitle')}
          onPress={() => navigation.navigate('ExportData')}
        />
        {otherPeople.length > 0 && (
          <ListRow
            icon="person-remove-outline"
            title={t('admin.erase.pick')}
            subtitle={t('admin.erase.subtitle')}
            onPress={() => setIsPickingPerson(true)}
          />
        )}
        <ListRow
          icon="trash-outline"
          iconColor="primaryText"
          titleColor="primaryText"
          title={t('admin.delete.title')}
          onPress={() => navigation.navigate('DeleteCongregation')}
        />
      </RowCard>
      {isPickingPerson && (
        <PersonSheet
          title={t('admin.erase.pick')}
          people={otherPeople}
          onClose={() => setIsPickingPerson(false)}
        />
      )}
    </Screen>
  );
}
