import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Eligibility } from '../../api/types';
import { Button, type ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useHasRight } from '../../store/hooks';

interface EligibilityButtonProps extends Pick<ButtonProps, 'variant'> {
  /** The eligibility that the screen opens on. */
  eligibility?: Eligibility;
}

/** Opens the eligibility screen. A viewer without the `people` right reads whom to ask. */
export function EligibilityButton({ eligibility, variant }: EligibilityButtonProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();

  return useHasRight('people') ? (
    <Button
      variant={variant}
      label={t('planning.eligibility.choose')}
      onPress={() => navigation.navigate('BulkEligibility', { eligibility })}
    />
  ) : (
    <Text variant="secondary" color="textMuted" align="center">
      {t('planning.eligibility.askElder')}
    </Text>
  );
}
