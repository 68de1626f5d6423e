import { expect, test } from 'vitest';
import { readSettings } from '../../../server/src/settings.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://unfurl@localhost/unfurl',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Unfurl <hello@example.com>',
  PUBLIC_URL: 'https://unfurl.example/',
  SECRET_KEY: 'k'.repeat(32),
};

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', name => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  ['SECRET_KEY', 'short-secret'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['SMTP_URL', 'user:password@host'],
])('an invalid %s is named without its value', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...ENVIRONMENT, [name]: value });
  expect(readInvalidSettings).toThrow(name);
  expect(readInvalidSettings).not.toThrow(value);
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(readSettings(ENVIRONMENT).publicUrl).toBe('https://unfurl.example');
});
