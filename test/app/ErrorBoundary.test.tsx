import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../src/navigation/ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

let shouldThrow;
let crashReporter;

function FaultyScreen() {
  if (shouldThrow) throw RENDER_ERROR;
  return <Text>Feed</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  shouldThrow = true;
  crashReporter = { reportError: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ErrorBoundary crashReporter={crashReporter}>
        <FaultyScreen />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );
});

test('a render error is sent to the crash reporter', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('the fallback leads back into the app', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Feed')).toBeOnTheScreen();
});
