import { expect, test } from 'vitest';
import { formatEventMove } from '../../../src/utils/eventMoves';
import { buildEvent, NOW } from './builders.ts';

test('a move to another venue omits the unchanged time', () => {
  const text = formatEventMove(buildEvent(), buildEvent({ venueName: 'Lotus Loft' }), NOW);

  expect(text).toBe('Was: Fern Studio\nNow: Lotus Loft');
});

test('an online event with unchanged times has a new link', () => {
  const event = buildEvent({ mode: 'online' });

  expect(formatEventMove(event, event, NOW)).toBe('It has a new link.');
});
