import { useState, type ReactElement } from 'react';
import { PickerField, Stack } from '../common';
import type { PickerFieldProps } from '../common/PickerField';
import { PlaceSheet, type PlacePickerProps } from './PlaceSheet';

type PlaceFieldProps = PlacePickerProps & Omit<PickerFieldProps, 'value' | 'icon' | 'onPress'>;

/** A form field that shows the chosen place and opens a PlaceSheet. */
export function PlaceField({
  value,
  onChange,
  clearLabel,
  townsOnly,
  ...fieldProps
}: PlaceFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stack gap="none">
      <PickerField
        icon="map-marker-outline"
        placeholder={townsOnly ? 'Choose a town or city' : 'Choose a place'}
        {...fieldProps}
        value={value?.name}
        onPress={() => setIsOpen(true)}
      />
      <PlaceSheet
        visible={isOpen}
        title={fieldProps.label}
        value={value}
        clearLabel={clearLabel}
        townsOnly={townsOnly}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Stack>
  );
}
