import { act, screen } from '@testing-library/react-native';
import { openRoute, pressButton } from './openRoute';

test.each([
  ['EventEditor', 'Publish', undefined],
  ['EventEditor', 'Save draft', undefined],
  ['Composer', 'Send to followers', undefined],
  ['Checkout', /^Pay /, { eventId: 'open' }],
  ['Discover', /^Follow /, undefined],
])('%s disables %s offline', async (name, buttonName, params) => {
  const phone = await openRoute(name, params);
  expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();

  act(() => phone.setConnected(false));

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('teacher mode cannot be switched offline', async () => {
  const phone = await openRoute('Account');

  act(() => phone.setConnected(false));

  expect(screen.getByRole('switch', { name: /Teacher mode/ })).toBeDisabled();
});

test('a dialog cannot be confirmed offline, and says why', async () => {
  const phone = await openRoute('BlockedUsers');
  await pressButton('Unblock Sam Student');

  act(() => phone.setConnected(false));

  expect(screen.getAllByRole('button', { name: 'Unblock' }).at(-1)).toBeDisabled();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});
