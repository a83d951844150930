import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { SectionLabel } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector } from '../../store/hooks';
import { selectCongregation, selectViewer } from '../../store/selectors';
import { LANGUAGE_OPTIONS } from '../auth/congregationFields';
import { PreferenceRow } from './PreferenceRow';
import { SignOutButton } from './SignOutButton';

const THEMES = ['light', 'dark'] as const;
const TEXT_SIZES = [
  { value: 1, name: 'standard' },
  { value: 1.2, name: 'large' },
  { value: 1.5, name: 'larger' },
  { value: 2, name: 'largest' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const viewer = useAppSelector(selectViewer);
  const congregation = useAppSelector(selectCongregation);
  const systemOption = { value: null, label: t('settings.system') };
  return (
    <Screen title={t('settings.title')} subtitle={`${getFullName(viewer)} · ${congregation.name}`}>
      <SectionLabel label={t('settings.display')} />
      <RowCard>
        <PreferenceRow
          name="language"
          icon="language-outline"
          title={t('settings.language')}
          options={[systemOption, ...LANGUAGE_OPTIONS]}
        />
        <PreferenceRow
          name="theme"
          icon="contrast-outline"
          title={t('settings.theme')}
          options={[systemOption, ...THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))]}
        />
        <PreferenceRow
          name="textScale"
          icon="text-outline"
          title={t('settings.textSize')}
          options={TEXT_SIZES.map(({ value, name }) => ({ value, label: t(`settings.textSizes.${name}`) }))}
        />
      </RowCard>
      <SectionLabel label={t('settings.general')} />
      <RowCard>
        <ListRow
          icon="notifications-outline"
          title={t('notifications.settings.title')}
          subtitle={t('settings.notificationsHint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          subtitle={t('settings.about.subtitle')}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
      <SignOutButton />
    </Screen>
  );
}
