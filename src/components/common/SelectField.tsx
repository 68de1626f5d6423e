import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { foldText } from '../../utils/text';
import { Stack } from './Layout';
import { OptionRow } from './OptionRow';
import type { Option, OptionValue } from './options';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { EmptyView } from './StatusView';

interface SelectOption<Value extends OptionValue> extends Option<Value> {
  description?: string;
}

interface SelectFieldProps<Value extends OptionValue> extends Omit<
  PickerFieldProps,
  'value' | 'onPress'
> {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function matchesQuery(
  { label, description = '' }: SelectOption<OptionValue>,
  query: string,
): boolean {
  const text = foldText(`${label} ${description}`);
  return foldText(query)
    .split(' ')
    .every(word => text.includes(word));
}

/** Opens a full-height, virtualised list of `options` with a search field. */
export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const selectedOption = options.find(option => option.value === value);

  function findMatches(): SelectOption<Value>[] {
    const otherOptions = options.filter(option => option !== selectedOption);
    const selectedFirst = selectedOption ? [selectedOption, ...otherOptions] : otherOptions;
    return query ? selectedFirst.filter(option => matchesQuery(option, query)) : selectedFirst;
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        {...option}
        selected={option === selectedOption}
        onPress={() => {
          setIsOpen(false);
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <Stack gap="none">
      <PickerField {...pickerProps} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={pickerProps.label}
        fullHeight
        scroll={false}
        onClose={() => setIsOpen(false)}
        onClosed={() => setQuery('')}
      >
        <Stack fill gutter>
          <SearchField label="Search" value={query} onChangeText={setQuery} />
          <FlashList
            // A new query starts at the top of its matches.
            key={query}
            data={findMatches()}
            keyExtractor={option => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyView
                icon="magnify"
                title="Nothing matches"
                message="Check the spelling, or try a shorter word."
              />
            }
          />
        </Stack>
      </Sheet>
    </Stack>
  );
}
