import { countCharacters } from '@unfurl/contract';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme, type IconName } from '../../theme';
import { Field, type FieldTexts } from './Field';
import { Icon } from './Icon';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends FieldTexts, TextInputProps {
  value: string;
  icon?: IconName;
  /** Shows a counter of code points. It never truncates, so pasted text is not lost. */
  maxCharacters?: number;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  maxCharacters,
  disabled,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacters
    ? { count: countCharacters(inputProps.value.trim()), limit: maxCharacters }
    : undefined;
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="inkMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          placeholderTextColor={palette.inkMuted}
          cursorColor={palette.brand}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {disabled && <Icon name="lock-outline" color="inkMuted" />}
      </View>
    </Field>
  );
}
