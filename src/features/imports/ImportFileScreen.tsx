import { type StaticScreenProps, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector, useDescribeError } from '../../store/hooks';
import { selectHasRight, selectIsAdmin } from '../../store/selectors';
import { ColumnMapping } from './ColumnMapping';
import { countRows } from './describeRow';
import { ImportResult } from './ImportResult';
import { RowPreview } from './RowPreview';
import { type ImportKind, useFileImport } from './useFileImport';

export function ImportFileScreen({ route }: StaticScreenProps<{ kind: ImportKind }>): ReactElement {
  const { kind } = route.params;
  const { t } = useLocale();
  const describeError = useDescribeError();
  const isAllowed = useAppSelector(state =>
    kind === 'people' ? selectHasRight(state, 'people') : selectIsAdmin(state),
  );
  const { draft, error, isBusy, isImported, chooseFile, changeOptions, confirmImport } = useFileImport(kind);
  const [isReviewing, setIsReviewing] = useState(false);
  useDiscardPrompt(!isReviewing && Boolean(draft?.options.overrides.length));
  // From the preview, every way of going back leads to the columns.
  usePreventRemove(isReviewing && !isImported, () => setIsReviewing(false));
  const errorBanner = error && (
    <Banner icon="alert-circle" color="primaryText" message={describeError(error)} />
  );

  if (!isAllowed) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (!draft) {
    return (
      <Screen
        title={t(`imports.${kind}.title`)}
        canRefresh={false}
        footer={<Button label={t('imports.chooseFile')} isLoading={isBusy} onPress={chooseFile} />}
      >
        {errorBanner}
        <EmptyState
          icon="document-attach"
          title={t('imports.intro')}
          message={t(`imports.${kind}.message`)}
        />
        <Text variant="secondary" color="textMuted" align="center">
          {t('imports.introHint')}
        </Text>
      </Screen>
    );
  }

  const { file, options, preview } = draft;
  if (isImported) {
    return <ImportResult kind={kind} preview={preview} />;
  }
  if (isReviewing) {
    // A matched person can gain details, whereas a matched report is left as it is.
    const count = countRows(preview, 'new') + (kind === 'people' ? countRows(preview, 'matched') : 0);
    return (
      <Screen
        title={t('imports.preview')}
        subtitle={file.name}
        hasList
        footer={
          <>
            {errorBanner}
            <Button
              label={t(`imports.${kind}.confirm`, { count })}
              isDisabled={count === 0}
              isLoading={isBusy}
              onPress={confirmImport}
            />
          </>
        }
      >
        <RowPreview kind={kind} preview={preview} />
      </Screen>
    );
  }
  const isIncomplete =
    preview.missingFields.length > 0 || Boolean(preview.ambiguousDate && !options.dateOrder);
  return (
    <Screen
      // The key resets the scroll position of the previous step.
      key="columns"
      title={t('imports.columns')}
      subtitle={file.name}
      canRefresh={false}
      actions={
        <IconButton icon="folder-open-outline" label={t('imports.chooseOtherFile')} onPress={chooseFile} />
      }
      footer={
        <>
          {errorBanner}
          <Button
            label={t('common.continue')}
            isDisabled={isIncomplete}
            isLoading={isBusy}
            onPress={() => setIsReviewing(true)}
          />
        </>
      }
    >
      <ColumnMapping draft={draft} onChange={changeOptions} />
    </Screen>
  );
}
