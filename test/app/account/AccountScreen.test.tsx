import { screen, userEvent } from '@testing-library/react-native';
import { responses } from '../routes/responses';
import { createMemoryDevice } from '../support/memoryDevice';
import { flushRequests, renderApp } from '../support/renderApp';

test('Profile shows a banner when notifications are denied', async () => {
  const { device } = createMemoryDevice('session-token');
  device.notifications.getPermission.mockResolvedValue('denied');
  renderApp(device, responses);
  await flushRequests();

  await userEvent.press(screen.getByLabelText(/^Profile, tab/));
  await flushRequests();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
