import { act } from '@testing-library/react-native';
import { createMemoryDevice } from '../support/memoryDevice';
import { emitServerFrame, renderApp, requestedRoutes } from '../support/renderApp';
import { responses } from './responses';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchFromOfflineCache() {
  const { device } = createMemoryDevice('session-token');
  const firstLaunch = renderApp(device, responses);
  await advanceTime(100);
  // The offline cache is saved at most once a second.
  await advanceTime(3_000);
  firstLaunch.unmount();

  renderApp(device, responses);
  await advanceTime(100);
}

function listRequestedLists() {
  return requestedRoutes.filter(route => ['GET /feed', 'GET /schedule'].includes(route));
}

test('a launch from the offline cache requests Feed and Schedule once', async () => {
  await launchFromOfflineCache();
  act(() => emitServerFrame({ type: 'ready' }));
  await advanceTime(5_000);

  expect(listRequestedLists()).toEqual(['GET /feed', 'GET /schedule']);
});

test('Feed and Schedule are also refetched when the socket never connects', async () => {
  await launchFromOfflineCache();
  await advanceTime(5_000);

  expect(listRequestedLists()).toEqual(['GET /feed', 'GET /schedule']);
});
