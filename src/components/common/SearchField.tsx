import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  onFocusChange,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="magnify" color="inkMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.inkMuted}
        cursorColor={palette.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={fieldStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
