import { screen } from '@testing-library/react-native';
import { MainTabs } from '../../../src/navigation/MainTabs';
import { FeedScreen } from '../../../src/screens/feed/FeedScreen';
import { NOW } from '../schedule/builders';
import { createMemoryDevice } from '../support/memoryDevice';
import { flushRequests, renderApp } from '../support/renderApp';
import { openRoute } from './openRoute';
import { responses, user } from './responses';

// Each row has a route, its params, and a text that appears only once its data has loaded.
const TAB_ROUTES = [
  ['Feed', undefined, 'Bring a blanket.'],
  ['Discover', undefined, 'Candlelit yin'],
  ['Schedule', undefined, 'Rooftop hatha'],
  ['Account', undefined, user.email],
  ['Studio', undefined, 'Next up'],
];

const STACK_ROUTES = [
  ['Teacher', { teacherId: 'teacher' }, 'Candlelit yin'],
  ['Following', undefined, 'Unfollow'],
  ['Event', { eventId: 'open' }, 'Other dates'],
  ['Event', { eventId: 'booked' }, 'You’re going'],
  ['Checkout', { eventId: 'open' }, /overlaps/],
  ['Pay', { bookingId: 'hold' }, /Your place is held/],
  ['Reserved', { eventId: 'booked' }, 'You’re booked'],
  ['ScheduleSettings', undefined, 'Share the link'],
  ['Message', { messageId: 'message' }, 'Candlelit yin'],
  ['Composer', { eventId: 'own' }, /Rooftop hatha/],
  ['SentMessages', undefined, 'Bring a blanket.'],
  ['EventEditor', undefined, 'Fern Studio'],
  ['EventEditor', { eventId: 'own' }, 'Save changes'],
  ['ManageEvent', { eventId: 'own' }, 'Rooftop hatha'],
  ['EventPreview', { eventId: 'own' }, 'Rooftop hatha'],
  ['Registrations', { eventId: 'own' }, 'Sam Student'],
  ['Followers', undefined, 'Sam Student'],
  ['Payouts', undefined, 'February 2027'],
  ['PayoutOnboarding', { url: 'https://pay.test/onboarding' }, 'Payout set-up'],
  ['EditAccount', undefined, 'Styles you teach'],
  ['TeacherSetup', undefined, 'Welcome back'],
  ['NotificationSettings', undefined, 'New events'],
  ['BlockedUsers', undefined, 'Sam Student'],
  ['Report', { targetType: 'event', targetId: 'open' }, 'Send report'],
  ['Help', undefined, 'Help'],
  ['About', undefined, 'Version 1.0.0'],
  ['AccountDeletion', undefined, 'What we remove'],
];

let consoleSpies;

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

async function launchApp(token = 'session-token', currentUser = user) {
  renderApp(createMemoryDevice(token).device, { ...responses, 'GET /me': currentUser });
  jest.setSystemTime(NOW);
  await flushRequests();
}

function getNavigation(screenComponent) {
  return screen.UNSAFE_getByType(screenComponent).props.navigation;
}

/** React Native throws on these, whereas the test renderer and a browser accept them. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

function expectCleanRender(expectedText) {
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
  expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
}

test.each([...TAB_ROUTES, ...STACK_ROUTES])(
  '%s with params %j renders its data without a warning',
  async (name, params, expectedText) => {
    await openRoute(name, params);

    expectCleanRender(expectedText);
  },
);

test('Welcome renders without a warning', async () => {
  await launchApp(null);
  expectCleanRender('Send code');
});

test('Onboarding renders without a warning', async () => {
  await launchApp('session-token', { ...user, displayName: '' });
  expectCleanRender('Favourite styles');
});

test('the tables cover every route of a signed-in user', async () => {
  await launchApp();
  const registeredNames = [MainTabs, FeedScreen].flatMap(
    component => getNavigation(component).getState().routeNames,
  );
  const testedNames = [...TAB_ROUTES, ...STACK_ROUTES].map(([name]) => name);

  expect(new Set(['Tabs', ...testedNames])).toEqual(new Set(registeredNames));
});
