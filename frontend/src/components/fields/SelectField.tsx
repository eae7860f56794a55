import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { matchesSearch, normalizeSearchText } from '../../utils/searchText';
import { Sheet } from '../overlays/Sheet';
import type { FieldProps } from './FieldFrame';
import { OptionList, type ChoiceProps } from './OptionList';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
  /** The caller filters `options` by this text. */
  search?: { value: string; onChange: (text: string) => void };
}

export function OptionSheet<Value>({ onClose, onChange, search, ...listProps }: OptionSheetProps<Value>) {
  function selectOption(value: Value): void {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={listProps.label} onClose={onClose} searchField={search && <SearchField {...search} />}>
      <OptionList {...listProps} onChange={selectOption} />
    </Sheet>
  );
}

function FilteredOptionSheet<Value>({ options, ...props }: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const search =
    options.length > MAX_OPTIONS_WITHOUT_SEARCH ? { value: searchText, onChange: setSearchText } : undefined;
  // "IN" must list Indiana before Illinois and Minnesota.
  const [prefixMatches, otherMatches] = partition(
    options.filter(({ label }) => matchesSearch(label, searchText)),
    ({ label }) => normalizeSearchText(label).startsWith(normalizeSearchText(searchText).trim()),
  );
  return <OptionSheet {...props} search={search} options={[...prefixMatches, ...otherMatches]} />;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: ChoiceProps<Value> & FieldProps) {
  const { t } = useLocale();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <PickerField
      {...fieldProps}
      valueText={selectedOption?.label ?? t('common.choose')}
      isPlaceholder={!selectedOption || value === null}
      renderPicker={(closePicker) => (
        <FilteredOptionSheet
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
