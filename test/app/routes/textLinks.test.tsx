import { screen, userEvent } from '@testing-library/react-native';
import { openRoute } from './openRoute';
import { responses } from './responses';

const LINK_URL = 'https://yoga.example/playlist';

test.each([
  ['Event', 'description', { eventId: 'open' }, 'GET /events/open'],
  ['Message', 'text', { messageId: 'message' }, 'GET /messages/message'],
  ['Teacher', 'bio', { teacherId: 'teacher' }, 'GET /teachers/teacher'],
])('%s opens a link in its %s', async (name, field, params, route) => {
  const body = { ...responses[route], [field]: `Listen at ${LINK_URL}.` };
  const { device } = await openRoute(name, params, { [route]: body });

  await userEvent.press(screen.getByRole('link', { name: LINK_URL }));

  expect(device.links.openUrl).toHaveBeenCalledWith(LINK_URL);
});
