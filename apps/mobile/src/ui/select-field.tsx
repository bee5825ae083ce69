import { matchesSearchText } from '@car-wash/domain';
import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../i18n';
import { RowGroup, RowGroupItem } from './card';
import { EmptyState } from './empty-state';
import { PickerField, type FieldProps } from './field';
import { ChoiceRow } from './row';
import { Sheet } from './sheet';
import { SearchField } from './text-field';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  caption?: string;
  leading?: ReactNode;
}

interface SelectSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  selectedValues: Value[];
  /** With `checkbox`, the caller toggles the value and keeps the sheet open. */
  role?: 'radio' | 'checkbox';
  footer?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of options. A long list is searchable and virtualized. */
export function SelectSheet<Value>({
  options,
  selectedValues,
  role,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const t = useStrings(commonStrings);
  const [searchText, setSearchText] = useState('');
  const renderOption = ({ value, label, caption, leading }: SelectOption<Value>): ReactElement => (
    <ChoiceRow
      key={String(value)}
      role={role}
      title={label}
      caption={caption}
      leading={leading}
      isSelected={selectedValues.includes(value)}
      onPress={() => onSelect(value)}
    />
  );

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  const matchingOptions = options.filter(({ label, caption = '' }) => matchesSearchText(searchText, label, caption));
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <SearchField value={searchText} onChange={setSearchText} />
      <FlashList
        data={matchingOptions}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon={SearchX} tone="neutral" title={t('noMatches')} />}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matchingOptions.length - 1}>
            {renderOption(item)}
          </RowGroupItem>
        )}
      />
    </Sheet>
  );
}

export interface SelectFieldProps<Value> extends FieldProps {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value>({ options, value, onChange, ...field }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={ChevronDown}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={field.label}
          options={options}
          selectedValues={[value]}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
