import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../support/memoryDevice';
import { flushRequests, renderApp } from '../support/renderApp';
import { openRoute, pressButton } from './openRoute';
import { responses, user } from './responses';

test.each([
  ['EventEditor', 'Title'],
  ['Composer', 'Message'],
])('%s asks before it discards typed text', async (name, label) => {
  await openRoute(name);
  fireEvent.changeText(screen.getByLabelText(label), 'Half a thought');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(label)).toHaveDisplayValue('Half a thought');
});

test('a message past the limit is kept and refused', async () => {
  await openRoute('Composer');
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(1001));

  await pressButton('Send to followers');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1000 characters');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(1001));
});

test('Onboarding requires a name', async () => {
  const { device } = createMemoryDevice('session-token');
  renderApp(device, { ...responses, 'GET /me': { ...user, displayName: '' } });
  await flushRequests();
  fireEvent.changeText(screen.getByLabelText('Your name'), '  ');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name');
});

describe('Welcome', () => {
  async function submitEmail(email) {
    renderApp(createMemoryDevice().device, { 'POST /auth/codes': { challengeId: 'challenge' } });
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
    await pressButton('Send code');
  }

  test('gives an incomplete address a field error', async () => {
    await submitEmail('ana@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an e-mail address/);
  });

  test('keeps the typed address when it is to be changed', async () => {
    await submitEmail('ana@example.com');

    await pressButton('Change address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ana@example.com');
  });
});
