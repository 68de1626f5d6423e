import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { readProviderSettings } from '../../../server/adapters/openIdConnect/providerSettings.ts';

const ENVIRONMENT = {
  SIGN_IN_PROVIDERS: 'acme',
  SIGN_IN_ACME_ISSUER: 'https://id.example.com',
  SIGN_IN_ACME_CLIENT_ID: 'unfurl',
  SIGN_IN_ACME_CLIENT_SECRET: 'secret',
};

test('no provider is configured by default', () => {
  expect(readProviderSettings({})).toEqual([]);
});

test('the provider list ignores case, spaces and repeats', () => {
  const providers = readProviderSettings({ ...ENVIRONMENT, SIGN_IN_PROVIDERS: ' Acme, acme,' });

  expect(providers).toMatchObject([{ id: 'acme', name: 'Acme' }]);
});

test('a private key may be written on one line', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  const [{ credential }] = readProviderSettings({
    ...ENVIRONMENT,
    SIGN_IN_ACME_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    SIGN_IN_ACME_KEY_ID: 'key',
    SIGN_IN_ACME_TEAM_ID: 'team',
  });

  expect(credential.privateKey.equals(privateKey)).toBe(true);
});

test.each([
  ['SIGN_IN_PROVIDERS', 'acme/id'],
  ['SIGN_IN_ACME_ISSUER', ''],
  ['SIGN_IN_ACME_ISSUER', 'http://id.example.com'],
  ['SIGN_IN_ACME_ISSUER', 'http://localhost.example.com'],
  ['SIGN_IN_ACME_CLIENT_ID', ''],
  ['SIGN_IN_ACME_CLIENT_SECRET', ''],
  ['SIGN_IN_ACME_PRIVATE_KEY', 'AuthKey.p8'],
  ['SIGN_IN_ACME_RESPONSE_MODE', 'fragment'],
])('%s="%s" stops the start with an error that names the setting', (name, value) => {
  expect(() => readProviderSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
