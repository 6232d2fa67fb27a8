import { useState } from 'react';

import { useText } from '@/lib/i18n';
import { searchFor } from '@/lib/rules/search';

import { EmptyState } from './EmptyState';
import type { FieldProps } from './Field';
import { Column } from './Layout';
import { List } from './List';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import type { ChoiceProps, Option } from './types';

interface Props<Value> extends FieldProps, ChoiceProps<Value> {
  searchable?: boolean;
}

export function SelectField<const Value>(props: Props<Value>) {
  const { label, hint, problem, options, value } = props;
  return (
    <PickerField
      label={label}
      hint={hint}
      problem={problem}
      icon="chevron-down"
      shown={options.find((option) => option.value === value)?.label}
      renderSheet={(close) => <OptionsSheet {...props} onClose={close} />}
    />
  );
}

function OptionsSheet<Value>({
  label,
  options,
  value,
  onChange,
  searchable,
  onClose,
}: Props<Value> & { onClose: () => void }) {
  const { t } = useText();
  const [search, setSearch] = useState('');
  const isFound = searchFor(search);
  const row = (option: Option<Value>) => (
    <OptionRow
      key={String(option.value)}
      label={option.label}
      disabled={option.disabled}
      chosen={option.value === value}
      onPress={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );
  return (
    <Sheet visible title={label} onClose={onClose} scroll={!searchable}>
      {searchable ? (
        <List
          items={options.filter((option) => isFound(option.label))}
          keyOf={(option) => String(option.value)}
          renderItem={row}
          header={<SearchField label={t('common.search')} onSearch={setSearch} autoFocus />}
          empty={<EmptyState icon="search" title={t('common.noResults')} />}
        />
      ) : (
        <Column gap="sm">{options.map(row)}</Column>
      )}
    </Sheet>
  );
}
