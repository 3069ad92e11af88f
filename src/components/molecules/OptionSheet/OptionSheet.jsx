import { useState } from 'react';

import { matchesSearch } from '../../../domain/text';
import { useTranslation } from '../../../i18n/useTranslation';
import { Card } from '../../atoms/Card/Card';
import { NoResults } from '../EmptyState/NoResults';
import { List } from '../List/List';
import { ListRow } from '../ListRow/ListRow';
import { RadioRow } from '../RadioRow/RadioRow';
import { SearchField } from '../SearchField/SearchField';
import { Sheet } from '../Sheet/Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function SearchableSheet({ options, renderOption, ...sheetProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <Sheet
      {...sheetProps}
      scroll={false}
      toolbar={<SearchField value={query} onChange={setQuery} placeholder={t('search')} />}
    >
      <List
        grouped
        data={options.filter((option) => matchesSearch(option.label, query))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        empty={<NoResults query={query} onClear={() => setQuery('')} />}
      />
    </Sheet>
  );
}

/** A single choice when `value` is given (null included), and a menu of actions otherwise. */
export function OptionSheet({ visible = true, options, value, onSelect, ...sheetProps }) {
  function renderOption({ value: optionValue, label, ...rowProps }) {
    const key = String(optionValue);

    function handlePress() {
      sheetProps.onClose();
      onSelect(optionValue);
    }

    if (value === undefined) {
      return <ListRow key={key} {...rowProps} title={label} onPress={handlePress} />;
    }
    return (
      <RadioRow
        key={key}
        {...rowProps}
        title={label}
        selected={optionValue === value}
        onPress={handlePress}
      />
    );
  }

  if (!visible) {
    return null;
  }
  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return <SearchableSheet options={options} renderOption={renderOption} {...sheetProps} />;
  }
  return (
    <Sheet {...sheetProps}>
      <Card rows>{options.map(renderOption)}</Card>
    </Sheet>
  );
}
