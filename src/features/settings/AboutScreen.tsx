import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import { Card, RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { CenteredHeading } from '../auth/CenteredHeading';

const DATA_TOPICS = [
  { name: 'kept', icon: 'server-outline' },
  { name: 'visible', icon: 'eye-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'never', icon: 'ban-outline' },
  { name: 'erasure', icon: 'trash-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen canRefresh={false}>
      <CenteredHeading
        picture={<Logo size={64} />}
        title="Lampstand"
        message={t('settings.about.version', { version })}
      />
      <Card>
        <Text>{t('settings.about.independence')}</Text>
      </Card>
      <SectionTitle title={t('settings.about.yourData')} />
      <RowCard>
        {DATA_TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.text`)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
