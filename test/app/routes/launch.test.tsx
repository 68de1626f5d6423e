import { act, screen } from '@testing-library/react-native';
import { NOW } from '../schedule/builders';
import { createMemoryDevice } from '../support/memoryDevice';
import {
  advanceTime,
  dropSocket,
  emitServerFrame,
  flushRequests,
  renderApp,
  requestedRoutes,
} from '../support/renderApp';
import { responses } from './responses';

const LIST_ROUTES = ['GET /feed', 'GET /schedule'];
let device;

beforeEach(() => {
  ({ device } = createMemoryDevice('session-token'));
});

async function launchApp(responseOverrides = {}) {
  renderApp(device, { ...responses, ...responseOverrides }, { autoConnect: false });
  jest.setSystemTime(NOW);
  await flushRequests();
}

async function connectSocket() {
  act(() => emitServerFrame({ type: 'ready' }));
  await flushRequests();
}

async function fillOfflineCache() {
  await launchApp();
  await connectSocket();
  // The offline cache is saved at most once a second.
  await advanceTime(3_000);
  screen.unmount();
}

/** The first response is an empty Feed that arrives after five seconds. Later ones have posts. */
function createOutdatedFeedResponder() {
  const emptyPage = { items: [], nextCursor: null };
  return jest
    .fn(() => responses['GET /feed'])
    .mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 5_000, emptyPage)));
}

function listRequestedLists() {
  return requestedRoutes.filter(route => LIST_ROUTES.includes(route));
}

test('a launch with nothing cached requests Feed and Schedule once', async () => {
  await launchApp();
  await connectSocket();
  await advanceTime(5_000);

  expect(listRequestedLists()).toEqual(LIST_ROUTES);
});

test('a launch from the offline cache requests Feed and Schedule once', async () => {
  await fillOfflineCache();
  await launchApp();
  await connectSocket();
  await advanceTime(5_000);

  expect(listRequestedLists()).toEqual(LIST_ROUTES);
});

test('the cached Feed does not wait for the socket', async () => {
  await fillOfflineCache();
  await launchApp();

  expect(screen.getByText('Bring a blanket.')).toBeOnTheScreen();
});

test('Feed and Schedule are also refetched when the socket never connects', async () => {
  await fillOfflineCache();
  await launchApp();
  await advanceTime(2_000);
  await flushRequests();

  expect(listRequestedLists()).toEqual(LIST_ROUTES);
});

test('Feed and Schedule are requested as soon as the socket fails', async () => {
  await launchApp();
  act(dropSocket);
  await flushRequests();

  expect(listRequestedLists()).toEqual(LIST_ROUTES);
});

test('a reconnection refetches Feed and Schedule', async () => {
  await launchApp();
  await connectSocket();
  act(dropSocket);
  await advanceTime(1_000);
  await connectSocket();

  expect(listRequestedLists()).toEqual([...LIST_ROUTES, ...LIST_ROUTES]);
});

test('a post made between a request and a late connection is shown', async () => {
  await launchApp({ 'GET /feed': createOutdatedFeedResponder() });
  await advanceTime(2_000);
  await flushRequests();
  await connectSocket();
  await advanceTime(5_000);

  expect(screen.getByText('Bring a blanket.')).toBeOnTheScreen();
});

test('a post that is announced during the first request is shown', async () => {
  await launchApp({ 'GET /feed': createOutdatedFeedResponder() });
  await connectSocket();
  act(() =>
    emitServerFrame({ type: 'message.created', messageId: 'message', authorId: 'teacher' }),
  );
  await advanceTime(5_000);

  expect(screen.getByText('Bring a blanket.')).toBeOnTheScreen();
});

describe('a seat count that arrives during a request', () => {
  beforeEach(async () => {
    const event = responses['GET /events/open'];
    await launchApp({
      'GET /feed': () => new Promise(resolve => setTimeout(resolve, 5_000, responses['GET /feed'])),
    });
    await connectSocket();
    act(() =>
      emitServerFrame({ ...event, type: 'event.updated', eventId: event.id, placesLeft: 2 }),
    );
  });

  test('survives the older response', async () => {
    await advanceTime(6_000);

    expect(screen.getByText('2 places left')).toBeOnTheScreen();
  });

  test('is replaced by the response after a gap in the frames', async () => {
    act(() => emitServerFrame({ type: 'resync' }));
    await advanceTime(6_000);

    expect(screen.getByText('5 places left')).toBeOnTheScreen();
  });
});
