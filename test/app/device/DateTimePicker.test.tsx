import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { DateTimePicker } from '../../../src/device/DateTimePicker';
import { mockPlatform } from '../support/platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const selectedDate = new Date(2030, 0, 2);
const props = {
  mode: 'date',
  value: new Date(2030, 0, 1),
  accessibilityLabel: 'Start date',
  onChange: jest.fn(),
  onClose: jest.fn(),
  renderSheet: picker => <View testID="sheet">{picker}</View>,
};

test('iOS reports a selection from the picker in the sheet', () => {
  mockPlatform('ios');
  render(<DateTimePicker {...props} />);
  const picker = within(screen.getByTestId('sheet')).getByLabelText('Start date');
  fireEvent(picker, 'valueChange', {}, selectedDate);
  expect(props.onChange).toHaveBeenCalledWith(selectedDate);
});

describe('the Android dialog', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  beforeEach(() => {
    mockPlatform('android');
    render(<DateTimePicker {...props} />);
  });

  test('does not reopen when a callback changes', () => {
    screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a selection to the latest callback and closes', () => {
    const onChange = jest.fn();
    screen.rerender(<DateTimePicker {...props} onChange={onChange} />);
    getDialogOptions().onValueChange({}, selectedDate);
    expect(onChange).toHaveBeenCalledWith(selectedDate);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when dismissed', () => {
    getDialogOptions().onDismiss();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });
});
