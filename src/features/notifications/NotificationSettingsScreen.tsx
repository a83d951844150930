import { type ReactElement, useState } from 'react';

import { ENUM_VALUES } from '../../api/metadata';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { SectionLabel } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type Translate, useLocale } from '../../i18n';
import { toggleItem } from '../../lib/collections';
import { useAppSelector, useSubmitMutation } from '../../store/hooks';
import { selectIsElder } from '../../store/selectors';
import { CATEGORY_ICONS } from './categoryIcons';
import { saveNotificationSettings } from './mutations';
import { PermissionNotice } from './PermissionNotice';
import { selectNotificationSettings } from './selectors';
import type { NotificationSettings } from './types';

const LEAD_TIME_HOURS = [1, 2, 3, 6, 12, 24, 48, 72, 168];

function formatLeadTime(hours: number, t: Translate): string {
  return hours % 24 === 0
    ? t('notifications.settings.daysBefore', { count: hours / 24 })
    : t('notifications.settings.hoursBefore', { count: hours });
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useLocale();
  const submitMutation = useSubmitMutation();
  const { reminderHours, mutedCategories } = useAppSelector(selectNotificationSettings);
  const isElder = useAppSelector(selectIsElder);
  const [isLeadTimeOpen, setIsLeadTimeOpen] = useState(false);
  const categories = ENUM_VALUES.NotificationCategory.filter(category => isElder || category !== 'alerts');

  function saveSettings(changes: Partial<NotificationSettings>): void {
    void submitMutation(saveNotificationSettings, { reminderHours, mutedCategories, ...changes });
  }

  return (
    <Screen overline={t('settings.title')} title={t('notifications.title')}>
      <PermissionNotice />
      <SectionLabel label={t('notifications.tabs.reminders')} />
      <RowCard>
        <ListRow
          icon="alarm-outline"
          title={t('notifications.settings.leadTime')}
          subtitle={formatLeadTime(reminderHours, t)}
          onPress={() => setIsLeadTimeOpen(true)}
        />
      </RowCard>
      <SectionLabel label={t('notifications.settings.categories')} />
      <RowCard>
        {categories.map(category => (
          <SwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`notifications.categories.${category}.title`)}
            subtitle={t(`notifications.categories.${category}.description`)}
            isChecked={!mutedCategories.includes(category)}
            onChange={() => saveSettings({ mutedCategories: toggleItem(mutedCategories, category) })}
          />
        ))}
      </RowCard>
      <Text variant="secondary" color="textMuted">
        {t('notifications.settings.explanation')}
      </Text>
      {isLeadTimeOpen && (
        <OptionSheet
          title={t('notifications.settings.leadTime')}
          options={LEAD_TIME_HOURS.map(hours => ({ value: hours, label: formatLeadTime(hours, t) }))}
          value={reminderHours}
          onSelect={hours => saveSettings({ reminderHours: hours })}
          onClose={() => setIsLeadTimeOpen(false)}
        />
      )}
    </Screen>
  );
}
