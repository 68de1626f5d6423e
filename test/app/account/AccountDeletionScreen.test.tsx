import { screen } from '@testing-library/react-native';
import { openRoute } from '../routes/openRoute';

test('a blocker that stands for a weekly series counts its other dates', async () => {
  const blocker = {
    kind: 'published_event',
    eventId: 'own',
    eventTitle: 'Rooftop hatha',
    eventStartLocal: '2027-03-16T18:30',
    dateCount: 4,
    refundId: null,
    message: 'Cancel each event.',
  };
  await openRoute('AccountDeletion', undefined, {
    'GET /me/deletion-blockers': { blockers: [blocker] },
  });

  expect(screen.getByText(/and 3 more dates$/)).toBeOnTheScreen();
});
