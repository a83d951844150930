import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { RowCounts } from './RowPreview';
import type { ImportKind, ImportPreview } from './useFileImport';

export function ImportResult({ kind, preview }: { kind: ImportKind; preview: ImportPreview }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('imports.finished')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <RowCounts preview={preview} />
      {kind === 'people' && (
        <>
          <SectionTitle title={t('imports.nextSteps')} />
          <RowCard>
            <ListRow
              icon="checkbox-outline"
              title={t('people.bulk.title')}
              subtitle={t('people.bulk.description')}
              onPress={() => navigation.navigate('BulkEligibility')}
            />
            <ListRow
              icon="qr-code-outline"
              title={t('people.cards.title')}
              subtitle={t('people.cards.description')}
              onPress={() => navigation.navigate('CodeCards', {})}
            />
          </RowCard>
        </>
      )}
    </Screen>
  );
}
