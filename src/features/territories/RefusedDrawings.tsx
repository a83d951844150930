import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n';
import { useAppSelector, useDescribeError } from '../../store/hooks';
import { selectRefusedDrawings } from './selectors';

/** One banner for each drawing that the server refused, which reopens it in the form. */
export function RefusedDrawings(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const describeError = useDescribeError();
  return (
    <>
      {useAppSelector(selectRefusedDrawings).map(({ mutationId, territoryId, payload, error }) => (
        <Banner
          key={mutationId}
          icon="alert-circle"
          message={t('territories.refused.message', {
            number: payload.values.number,
            reason: describeError(error),
          })}
          action={{
            label: t('territories.refused.action'),
            onPress: () => navigation.navigate('TerritoryForm', { territoryId, mutationId }),
          }}
        />
      ))}
    </>
  );
}
