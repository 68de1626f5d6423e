import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ChangeEvent, ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/types/deviceViews';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  const inputFormat = INPUT_FORMATS[mode];

  function formatLimit(limit: Date | undefined): string | undefined {
    return mode === 'date' && limit ? format(limit, inputFormat) : undefined;
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    const pickedValue = parse(target.value, inputFormat, value);
    if (mode === 'date') pickedValue.setHours(value.getHours(), value.getMinutes());
    onChange(pickedValue);
  }

  return props.renderSheet(
    <input
      className="date-time-input"
      type={mode}
      aria-label={accessibilityLabel}
      required
      defaultValue={format(value, inputFormat)}
      min={formatLimit(minimumDate)}
      // Without a maximum, the input accepts six-digit years.
      max={formatLimit(maximumDate ?? new Date(9999, 0))}
      onChange={handleChange}
    />,
  );
}
