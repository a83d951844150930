import type { ReactElement, ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useDescribeError } from '../../store/hooks';
import { type BuildDocument, type ExportAction, useExportDocument } from './useExportDocument';
import { usePaperSize } from './usePaperSize';

const ACTION_ICONS = { print: 'print-outline', share: 'share-outline' } as const;

interface ExportSheetProps {
  title: string;
  /** What the PDF will hold, such as "4 midweek meetings"; or, with `isEmpty`, why there is nothing. */
  summary: string;
  /** A second line under `summary`. */
  details?: string;
  /** Disables Print and Share. */
  isEmpty?: boolean;
  /** The emphasized button. */
  action?: ExportAction;
  buildDocument: BuildDocument;
  onClose: () => void;
  /** The document's options. */
  children?: ReactNode;
  /** A further button under Print and Share. */
  extraButton?: ReactNode;
}

/** The one export flow: options, what is included, paper size, then Print or Share. */
export function ExportSheet(props: ExportSheetProps): ReactElement {
  const {
    title,
    summary,
    details,
    isEmpty,
    action = 'share',
    buildDocument,
    onClose,
    children,
    extraButton,
  } = props;
  const { t } = useLocale();
  const describeError = useDescribeError();
  const [paperSize, setPaperSize] = usePaperSize();
  const { runningAction, failure, exportDocument } = useExportDocument(buildDocument);

  async function runExport(chosenAction: ExportAction): Promise<void> {
    if (await exportDocument(chosenAction)) {
      onClose();
    }
  }

  const footer = (
    <>
      {runningAction && <Banner icon="hourglass-outline" color="accent" message={t('printing.preparing')} />}
      {failure && (
        <Banner
          icon="alert-circle"
          color="primaryText"
          message={describeError(failure.error)}
          action={{ label: t('common.retry'), onPress: () => runExport(failure.action) }}
        />
      )}
      <ButtonRow>
        {(['print', 'share'] as const).map(buttonAction => (
          <Button
            key={buttonAction}
            variant={buttonAction === action ? 'primary' : 'outline'}
            icon={ACTION_ICONS[buttonAction]}
            label={t(`common.${buttonAction}`)}
            isDisabled={isEmpty}
            isLoading={runningAction === buttonAction}
            onPress={() => runExport(buttonAction)}
          />
        ))}
      </ButtonRow>
      {extraButton}
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <RowCard>
        <ListRow
          icon={isEmpty ? 'information-circle-outline' : 'document-text-outline'}
          iconColor={isEmpty ? 'warning' : 'accent'}
          title={summary}
          subtitle={details}
        />
      </RowCard>
      <Row gap="sm" wrap role="radiogroup" aria-label={t('printing.paper')}>
        <Stack fill>
          <Text color="textMuted">{t('printing.paper')}</Text>
        </Stack>
        {(['a4', 'letter'] as const).map(size => (
          <Chip
            key={size}
            label={t(`printing.paperSizes.${size}`)}
            isSelected={size === paperSize}
            onPress={() => setPaperSize(size)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
