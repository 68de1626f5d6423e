import { screen } from '@testing-library/react-native';
import { openRoute } from './openRoute';

const NOT_FOUND = { error: { code: 'not_found', message: 'This event was removed.' } };

test.each([
  ['Event', 'open', 'Reserve'],
  ['Checkout', 'open', /^Pay /],
  ['ManageEvent', 'own', 'Edit event'],
])('%s has no action for a cached event that is gone', async (name, eventId, actionLabel) => {
  await openRoute(name, { eventId }, { [`GET /events/${eventId}`]: NOT_FOUND });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText(actionLabel)).toBeNull();
});
