import { screen } from '@testing-library/react-native';
import { flushRequests } from '../support/renderApp';
import { openRoute, pressButton } from './openRoute';
import { responses } from './responses';

const FAILURE = { error: { code: 'unavailable', message: 'Unfurl is busy.' } };
const draft = { ...responses['GET /events/own'], status: 'draft', publishedAt: null };

// An unmounted dialog leaves the shared modal queue on a timer.
afterEach(flushRequests);

test.each([
  {
    route: ['Payouts', undefined, { 'POST /refunds/refund/repaid': FAILURE }],
    openLabel: 'Repaid another way',
    confirmLabel: 'Mark as repaid',
    cancelLabel: 'Not yet',
  },
  {
    route: [
      'ManageEvent',
      { eventId: 'own' },
      { 'GET /events/own': draft, 'POST /events/own/cancel': FAILURE },
    ],
    openLabel: 'Delete draft',
    confirmLabel: 'Delete draft',
    cancelLabel: 'Keep it',
  },
  {
    route: ['ManageEvent', { eventId: 'own' }, { 'POST /events/own/cancel': FAILURE }],
    openLabel: 'Cancel event',
    confirmLabel: 'Cancel event',
    cancelLabel: 'Keep it',
  },
])(
  '"$openLabel" reopens without its previous error',
  async ({ route, openLabel, confirmLabel, cancelLabel }) => {
    await openRoute(...route);
    await pressButton(openLabel);
    await pressButton(confirmLabel);
    expect(screen.getByText(FAILURE.error.message)).toBeOnTheScreen();

    await pressButton(cancelLabel);
    await pressButton(openLabel);

    expect(screen.getByText(cancelLabel)).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE.error.message)).toBeNull();
  },
);
