import { expect, test } from 'vitest';
import { parseAppLink } from '../../src/navigation/linkRoutes';

const ID = '0b0f6c1e-5d0a-4c55-9c35-3f6f1f0f7a11';

test.each([
  [`unfurl://events/${ID}`, { name: 'Event', params: { eventId: ID } }],
  [`unfurl://teachers/${ID}/?source=chat`, { name: 'Teacher', params: { teacherId: ID } }],
  [`UNFURL://messages/${ID}`, { name: 'Message', params: { messageId: ID } }],
  ['unfurl://payouts', { name: 'Payouts' }],
])('%s opens its screen', (url, expectedRoute) => {
  expect(parseAppLink(url)).toEqual(expectedRoute);
});

test.each([
  'unfurl://events/..%2Fme',
  'unfurl://events',
  `unfurl://unknown/${ID}`,
  `other://events/${ID}`,
])('%s opens nothing', url => {
  expect(parseAppLink(url)).toBeNull();
});
