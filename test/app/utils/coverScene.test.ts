import { YOGA_STYLES } from '@unfurl/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createScene } from '../../../src/components/events/cover/createScene';

const sceneArguments = fc.tuple(fc.constantFrom(...YOGA_STYLES), fc.uuid(), fc.boolean());

test('an event always gets the same scene', () => {
  expect(createScene('yin', 'event-1', false)).toEqual(createScene('yin', 'event-1', false));
});

test('events with similar ids get different scenes', () => {
  expect(createScene('yin', 'event-1', false)).not.toEqual(createScene('yin', 'event-2', false));
});

// react-native-svg throws on a phone for path data that a browser would skip.
test('every shape has only path commands, plain numbers and a valid colour', () => {
  fc.assert(
    fc.property(sceneArguments, ([style, seed, isDark]) => {
      for (const shape of createScene(style, seed, isDark).shapes) {
        expect(shape.d).toMatch(/^M[MLQAVZahlq\d .-]+Z$/);
        expect(shape.fill).toMatch(/^#[\da-f]{6}$/i);
      }
    }),
  );
});
