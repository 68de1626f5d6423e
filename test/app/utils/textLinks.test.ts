import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitTextLinks } from '../../../src/utils/textLinks';

function listLinks(text) {
  return splitTextLinks(text).flatMap(segment => (segment.isLink ? segment.text : []));
}

test.each([
  ['https://yoga.example/a?b=1&c=%20#d', 'https://yoga.example/a?b=1&c=%20#d'],
  ['See http://yoga.example.', 'http://yoga.example'],
  ['Seen https://yoga.example/mats?!', 'https://yoga.example/mats'],
  ['(see https://yoga.example/mats).', 'https://yoga.example/mats'],
  ['(https://wiki.example/Asana_(yoga))', 'https://wiki.example/Asana_(yoga)'],
  ['“https://yoga.example/grüße”', 'https://yoga.example/grüße'],
  ['https://yoga.example🙏', 'https://yoga.example'],
  ['https://yoga.example。ようこそ', 'https://yoga.example'],
  ['Https://video.example/@mira', 'Https://video.example/@mira'],
])('the link in "%s" is %s', (text, expected) => {
  expect(listLinks(text)).toEqual([expected]);
});

test('each address is a link of its own', () => {
  expect(listLinks('https://a.example,\nhttps://b.example')).toEqual([
    'https://a.example',
    'https://b.example',
  ]);
});

test.each([
  'javascript:alert(1)',
  'unfurl://payouts',
  'tel:123',
  'yoga.example',
  'https://...',
  'https://bank.example@other.example',
])('"%s" is not a link', text => {
  expect(listLinks(text)).toEqual([]);
});

test('the segments add up to the text', () => {
  const part = fc.oneof(fc.string(), fc.constantFrom('https://', 'http://a.example', ').', '\n'));

  fc.assert(
    fc.property(fc.array(part), parts => {
      const text = parts.join('');
      expect(
        splitTextLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
