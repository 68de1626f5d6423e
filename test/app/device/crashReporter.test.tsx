import Bugsnag from '@bugsnag/react-native';
import { inspect } from 'node:util';
import { createCrashReporter } from '../../../src/device/crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
}));

const API_KEY = 'a'.repeat(32);

test('Bugsnag is not used without an API key', () => {
  createCrashReporter('').setUserId('user-1');
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.setUser).not.toHaveBeenCalled();
});

test('the user is identified by id only, until sign-out', () => {
  const crashReporter = createCrashReporter(API_KEY);
  crashReporter.setUserId('user-1');
  crashReporter.setUserId(null);
  expect(Bugsnag.setUser.mock.calls).toEqual([['user-1'], [undefined]]);
});

test('breadcrumbs are discarded', () => {
  createCrashReporter(API_KEY);
  expect(Bugsnag.start.mock.lastCall[0].onBreadcrumb({ type: 'request' })).toBe(false);
});

test('a reported request error does not contain the session token', () => {
  const config = { headers: { Authorization: 'Bearer session-token' } };
  createCrashReporter(API_KEY).reportError(Object.assign(new Error('Status 500'), { config }));
  const report = inspect(Bugsnag.notify.mock.lastCall[0], { depth: null });
  expect(report).toContain('Status 500');
  expect(report).not.toContain('session-token');
});
