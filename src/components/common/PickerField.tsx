import type { ReactElement } from 'react';
import type { IconName } from '../../theme';
import { Field, type FieldTexts } from './Field';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

export interface PickerFieldProps extends FieldTexts {
  /** The formatted value. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  value,
  placeholder = 'Choose',
  icon,
  disabled,
  onPress,
  ...fieldTexts
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldTexts}>
      <Touchable
        feedback="card"
        aria-label={`${fieldTexts.label}: ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, !!fieldTexts.error && styles.invalid, disabled && styles.disabled]}
      >
        {icon && <Icon name={icon} color="inkMuted" />}
        <Stack fill style={styles.pickerValue}>
          <Text color={value ? 'ink' : 'inkMuted'} numberOfLines={2}>
            {text}
          </Text>
        </Stack>
        <Icon name={disabled ? 'lock-outline' : 'chevron-down'} color="inkMuted" />
      </Touchable>
    </Field>
  );
}
