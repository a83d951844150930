import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCopyText } from '../../components/useCopyText';
import { useLocale } from '../../i18n';
import { useIsLargeText } from '../../theme';
import { SaveCodesStep } from './SaveCodesStep';
import type { StepPosition } from './StepScreen';

interface RecoveryCodesStepProps {
  step?: StepPosition;
  codes: string[];
  onContinue: () => Promise<void> | void;
}

export function RecoveryCodesStep({ codes, ...stepProps }: RecoveryCodesStepProps): ReactElement {
  const { t } = useLocale();
  const copyText = useCopyText();
  const codeStyle = useIsLargeText() ? styles.oneColumn : styles.twoColumns;

  return (
    <SaveCodesStep {...stepProps} title={t('auth.recovery.title')} message={t('auth.recovery.message')}>
      <Card>
        <Row wrap justify="space-between">
          {codes.map(code => (
            <Text key={code} variant="bodyStrong" align="center" selectable style={codeStyle}>
              {code}
            </Text>
          ))}
        </Row>
      </Card>
      <Button
        variant="outline"
        icon="copy-outline"
        label={t('auth.recovery.copy')}
        onPress={() => copyText(codes.join('\n'))}
      />
    </SaveCodesStep>
  );
}

const styles = StyleSheet.create({ oneColumn: { width: '100%' }, twoColumns: { width: '47%' } });
