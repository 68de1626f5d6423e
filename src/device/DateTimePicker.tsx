import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import type { DateTimePickerProps } from '../types/deviceViews';

// The library's Android component reopens its dialog, and resets the selection, whenever a
// callback prop changes. The imperative API opens it once.
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const handleDismiss = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((selectedValue: Date) => {
    onChange(selectedValue);
    onClose();
  });
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const { palette } = useTheme();
  return renderSheet(
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={palette.brand}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />,
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
