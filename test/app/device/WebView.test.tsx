import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from '../../../src/device/WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const RETURN_URL_PREFIX = 'https://unfurl.test/return';
const RETURN_URL = `${RETURN_URL_PREFIX}?result=paid`;
const onReturn = jest.fn();
const onError = jest.fn();

function emitEvent(eventName, payload) {
  return fireEvent(screen.getByLabelText('Payment'), eventName, payload);
}

beforeEach(() => {
  render(
    <WebView
      url="https://pay.test/1"
      accessibilityLabel="Payment"
      returnUrlPrefix={RETURN_URL_PREFIX}
      onReturn={onReturn}
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
});

test('a bank page that has the return URL in its query may load', () => {
  const url = `https://bank.test/verify?next=${RETURN_URL}`;
  expect(emitEvent('shouldStartLoadWithRequest', { url })).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();
});

test.each(['shouldStartLoadWithRequest', 'navigationStateChange'])(
  '%s detects the return',
  eventName => {
    emitEvent(eventName, { url: RETURN_URL });
    expect(onReturn).toHaveBeenCalledWith(RETURN_URL);
  },
);

test('a return that both callbacks report is delivered once', () => {
  emitEvent('shouldStartLoadWithRequest', { url: RETURN_URL });
  emitEvent('navigationStateChange', { url: RETURN_URL });
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('a server error is reported', () => {
  emitEvent('httpError', { nativeEvent: { statusCode: 503 } });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a load error after the return is ignored', () => {
  emitEvent('shouldStartLoadWithRequest', { url: RETURN_URL });
  emitEvent('error', {});
  expect(onError).not.toHaveBeenCalled();
});
