import { expect, test } from 'vitest';
import { fetchRegistrationsCsv } from '../../src/services/registrations';

test.each([
  ['keeps', '\uFEFF"Name"\r\n'],
  ['removes', '"Name"\r\n'],
])('the CSV has one BOM when the HTTP decoder %s it', async (_behavior, responseText) => {
  const api = { get: async () => responseText };
  expect(await fetchRegistrationsCsv(api, 'event-id')).toBe('\uFEFF"Name"\r\n');
});
