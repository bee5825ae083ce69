import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../i18n';
import { Button } from './button';
import { toggleValue } from './choices';
import { PickerField, type FieldProps } from './field';
import { HStack } from './layout';
import { SelectSheet, type SelectOption } from './select-field';

const MAX_NAMED_SELECTION_COUNT = 3;

interface MultipleSelectFieldProps extends FieldProps {
  options: SelectOption<string>[];
  value: string[];
  onChange: (values: string[]) => void;
  /** Summarizes a selection that is too long to name. */
  formatCount: (count: number) => string;
  /** Adds a button that selects every option. */
  selectAllLabel?: string;
}

export function MultipleSelectField(props: MultipleSelectFieldProps): ReactElement {
  const { options, value: values, onChange, formatCount, selectAllLabel, ...field } = props;
  const t = useStrings(commonStrings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const selectAll = (): void => onChange(options.map(({ value }) => value));
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  const valueText = labels.length > MAX_NAMED_SELECTION_COUNT ? formatCount(labels.length) : labels.join(', ');

  return (
    <>
      <PickerField {...field} icon={ChevronDown} valueText={valueText || null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={field.label}
          role="checkbox"
          options={options}
          selectedValues={values}
          onSelect={(value) => onChange(toggleValue(values, value))}
          onClose={closeSheet}
          footer={
            <HStack wraps align="stretch">
              {selectAllLabel ? <Button fills variant="secondary" label={selectAllLabel} onPress={selectAll} /> : null}
              <Button fills label={t('done')} onPress={closeSheet} />
            </HStack>
          }
        />
      )}
    </>
  );
}
