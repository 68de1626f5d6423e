import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Field, Icon, Row, Sheet, Text, Touchable } from '../../../components/common';
import type { FieldTexts } from '../../../components/common/Field';
import { useFieldStyles } from '../../../components/common/useFieldStyles';
import { useDevice } from '../../../hooks/useDevice';
import { useNow } from '../../../hooks/useNow';
import { formatDate, toCalendarDate } from '../../../utils/calendarDates';
import { replaceWallDate } from '../../../utils/eventFormTimes';
import { formatClockTime, getWallDate, toWallTime } from '../../../utils/times';

// The time picker uses a day with no clock change, so a gap in the phone's zone hides no time.
const TIME_PICKER_DATE = '2020-01-15';
const PICKER_MODES = ['date', 'time'] as const;
const PICKER_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;

type PickerMode = (typeof PICKER_MODES)[number];

interface DateTimeFieldProps extends FieldTexts {
  /** A wall time. */
  value: string;
  minDate?: string;
  disabled: boolean;
  onChange: (wallTime: string) => void;
}

interface WallTimePickerProps extends Pick<
  DateTimeFieldProps,
  'label' | 'value' | 'minDate' | 'onChange'
> {
  mode: PickerMode;
  onClosed: () => void;
}

function WallTimePicker({
  label,
  mode,
  value,
  minDate,
  onChange,
  onClosed,
}: WallTimePickerProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const closeSheet = (): void => setIsSheetOpen(false);
  const date = getWallDate(value);
  const propsByMode = {
    date: {
      value: parseISO(`${date}T12:00`),
      minimumDate: minDate ? parseISO(minDate) : undefined,
      onChange: (picked: Date) => onChange(replaceWallDate(value, toCalendarDate(picked))),
    },
    time: {
      value: parseISO(replaceWallDate(value, TIME_PICKER_DATE)),
      onChange: (picked: Date) => onChange(replaceWallDate(toWallTime(picked), date)),
    },
  };

  return (
    <DateTimePicker
      {...propsByMode[mode]}
      mode={mode}
      accessibilityLabel={label}
      onClose={onClosed}
      renderSheet={picker => (
        <Sheet
          visible={isSheetOpen}
          title={label}
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}
          onClosed={onClosed}
        >
          {picker}
        </Sheet>
      )}
    />
  );
}

/** A date button and a time button under one label. Each opens the system's picker. */
export function DateTimeField({
  value,
  minDate,
  disabled,
  onChange,
  ...fieldTexts
}: DateTimeFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const now = useNow();
  const [picker, setPicker] = useState<{ mode: PickerMode; key: number } | null>(null);
  const textByMode = { date: formatDate(getWallDate(value), now), time: formatClockTime(value) };

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPicker({ mode, key: (picker?.key ?? 0) + 1 });
  }

  // A sheet reports its closing late, when the next picker may already be open.
  function clearPicker(): void {
    setPicker(current => (current === picker ? null : current));
  }

  return (
    <>
      <Field {...fieldTexts}>
        <Row wrap>
          {PICKER_MODES.map(mode => (
            <Touchable
              key={mode}
              feedback="card"
              aria-label={`${fieldTexts.label} ${mode}: ${textByMode[mode]}`}
              disabled={disabled}
              onPress={() => openPicker(mode)}
              style={[
                fieldStyles.box,
                styles.button,
                !!fieldTexts.error && fieldStyles.invalid,
                disabled && fieldStyles.disabled,
              ]}
            >
              <Icon name={disabled ? 'lock-outline' : PICKER_ICONS[mode]} color="inkMuted" />
              <Text>{textByMode[mode]}</Text>
            </Touchable>
          ))}
        </Row>
      </Field>
      {picker && (
        <WallTimePicker
          key={picker.key}
          label={`${fieldTexts.label} ${picker.mode}`}
          mode={picker.mode}
          value={value}
          minDate={minDate}
          onChange={onChange}
          onClosed={clearPicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
