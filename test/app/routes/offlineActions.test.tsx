import { act, screen } from '@testing-library/react-native';
import { openRoute, pressButton } from './openRoute';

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
