import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createMemoryDevice } from '../support/memoryDevice';
import { mockPlatform } from '../support/platform';
import { renderApp } from '../support/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };

const student = { id: 'student', displayName: 'Maya', homeLat: null, homeLng: null, styles: [] };

const teacher = {
  id: 'teacher',
  displayName: 'Mira Shah',
  styles: ['yin'],
  primaryCity: 'Berlin',
  followerCount: 0,
  following: false,
};

async function openDiscover(deviceOverrides = {}) {
  renderApp(
    { ...createMemoryDevice('session-token').device, ...deviceOverrides },
    {
      'GET /me': student,
      'GET /events': EMPTY_PAGE,
      'GET /event-count': { count: 0, capped: false },
      'GET /teacher-suggestions': EMPTY_PAGE,
      'GET /teachers': { ...EMPTY_PAGE, items: [teacher] },
    },
  );
  await userEvent.press(await screen.findByText('Discover'));
}

test('a device without a map can search and has no map toggle', async () => {
  await openDiscover({ MapView: null });
  expect(screen.queryByLabelText('Show map')).toBeNull();

  await userEvent.type(screen.getByLabelText('Search teachers and events'), 'mira');

  expect(await screen.findByLabelText('Follow Mira Shah')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show map')).toBeNull();
});

test('the map toggle shows the device’s map', async () => {
  await openDiscover();

  await userEvent.press(screen.getByLabelText('Show map'));

  expect(await screen.findByLabelText('Map of events')).toBeOnTheScreen();
});

test('Android’s back button ends a search', async () => {
  mockPlatform('android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDiscover();
  await userEvent.type(screen.getByLabelText('Search teachers and events'), 'mira');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(await screen.findByText('Browse by style')).toBeOnTheScreen();
});
