import { screen } from '@testing-library/react-native';
import { openRoute } from './openRoute';
import { responses } from './responses';

test('a booked event shows the failed refund of an earlier booking', async () => {
  const earlierRefunds = [{ id: 'refund', status: 'failed', amountMinor: 2400, currency: 'EUR' }];
  const event = { ...responses['GET /events/booked'], earlierRefunds };
  await openRoute('Event', { eventId: 'booked' }, { 'GET /events/booked': event });

  expect(screen.getByText('€24 refund failed')).toBeOnTheScreen();
});
