import { countCharacters } from '@unfurl/contract';
import { useContext, useRef, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme, type IconName } from '../../theme';
import { Field, type FieldTexts } from './Field';
import { FocusedFieldContext } from './FormScrollView';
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
  const focusedFieldRef = useContext(FocusedFieldContext);
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacters
    ? { count: countCharacters(inputProps.value.trim()), limit: maxCharacters }
    : undefined;
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <View
        ref={boxRef}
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            focusedFieldRef.current = boxRef.current;
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            if (focusedFieldRef.current === boxRef.current) focusedFieldRef.current = null;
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
