import { type ReactElement, useState } from 'react';

import { useLocale } from '../i18n';
import { filterByQuery } from '../lib/search';
import { RowCard } from './Card';
import { RadioRow } from './ChoiceRows';
import { EmptyState } from './EmptyState';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { VirtualList } from './VirtualList';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 14;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search box. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const isLong = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <RadioRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        isChecked={option.value === value}
        onChange={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} hasList={isLong}>
      {isLong ? (
        <VirtualList
          header={<SearchBox label={t('common.search')} initialValue={query} onChange={setQuery} />}
          sections={[
            {
              items: filterByQuery(
                options,
                query,
                ({ label, description = '' }) => `${label} ${description}`,
              ),
            },
          ]}
          getKey={option => String(option.value)}
          renderItem={renderOption}
          emptyState={
            <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
          }
        />
      ) : (
        <RowCard>{options.map(renderOption)}</RowCard>
      )}
    </Sheet>
  );
}
