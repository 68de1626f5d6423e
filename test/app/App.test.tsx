import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createMemoryDevice } from './support/memoryDevice';
import { mockPlatform } from './support/platform';
import { renderApp } from './support/renderApp';

const student = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@example.com',
  displayName: 'Maya',
  photoUrl: null,
  homeName: null,
  homeLat: null,
  homeLng: null,
  styles: ['yin'],
  isTeacher: false,
  teacher: null,
  createdAt: '2027-01-01T09:00:00.000Z',
};

test('signing in stores the token and opens the tabs', async () => {
  const { device } = createMemoryDevice();
  renderApp(device, {
    'POST /auth/codes': { challengeId: '00000000-0000-4000-8000-000000000002' },
    'POST /auth/session': { token: 'session-token', user: student },
  });

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), student.email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  expect(await screen.findByLabelText('Feed, tab, 1 of 4')).toBeSelected();
  expect(await device.tokenStore.getToken()).toBe('session-token');
});

test('a restored session gives the crash reporter the user id', async () => {
  const { device } = createMemoryDevice('session-token');
  renderApp(device, { 'GET /me': student });

  await screen.findByLabelText('Feed, tab, 1 of 4');
  expect(device.crashReporter.setUserId).toHaveBeenLastCalledWith(student.id);
});

describe('a screen opens over the tabs', () => {
  const eventId = '00000000-0000-4000-8000-000000000003';

  test.each([
    ['a notification tap', phone => phone.emitNotificationTap({ eventId })],
    ['an app link', phone => phone.emitUrl(`unfurl://events/${eventId}`)],
  ])('after %s', async (_name, emitEvent) => {
    const phone = createMemoryDevice('session-token');
    renderApp(phone.device, { 'GET /me': student });
    await screen.findByLabelText('Feed, tab, 1 of 4');

    act(() => emitEvent(phone));

    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});

test('Android’s back button returns from the code to the address', async () => {
  mockPlatform('android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderApp(createMemoryDevice().device, { 'POST /auth/codes': { challengeId: 'challenge' } });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), student.email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Six-digit code');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(student.email);
});
