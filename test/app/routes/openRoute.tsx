import { act, screen, userEvent } from '@testing-library/react-native';
import { FeedScreen } from '../../../src/screens/feed/FeedScreen';
import { NOW } from '../schedule/builders';
import { createMemoryDevice } from '../support/memoryDevice';
import { flushRequests, renderApp } from '../support/renderApp';
import { responses } from './responses';

/** Launches the app signed in and opens a route. Resolves to the result of `createMemoryDevice`. */
export async function openRoute(name, params = undefined, responseOverrides = {}) {
  const phone = createMemoryDevice('session-token');
  renderApp(phone.device, { ...responses, ...responseOverrides });
  jest.setSystemTime(NOW);
  await flushRequests();
  act(() => screen.UNSAFE_getByType(FeedScreen).props.navigation.navigate(name, params));
  await flushRequests();
  return phone;
}

/** Presses the topmost button called `name`, and waits for its requests and transitions. */
export async function pressButton(name) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushRequests();
  await flushRequests();
}
