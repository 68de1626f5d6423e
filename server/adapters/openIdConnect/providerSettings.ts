import type { SignInProvider } from '@unfurl/contract';
import { createPrivateKey, type KeyObject } from 'node:crypto';
import { StartupError, type Environment } from '../../src/settings.ts';

const PROVIDER_ID_PATTERN = /^[a-z][a-z0-9_]*$/;
const ISSUER_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

/** Signs a short-lived client secret, as Apple requires. */
export interface SigningKey {
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
}

export interface ProviderSettings extends SignInProvider {
  issuer: URL;
  clientId: string;
  credential: { clientSecret: string } | SigningKey;
  scopes: string;
  responseMode: 'query' | 'form_post';
}

function requireSetting(environment: Environment, name: string): string {
  const value = environment[name];
  if (!value) throw new StartupError(`${name} is not set`);
  return value;
}

function readIssuer(environment: Environment, name: string): URL {
  const value = requireSetting(environment, name);
  if (ISSUER_PATTERN.test(value) && URL.canParse(value)) return new URL(value);
  throw new StartupError(`${name} must be an https:// URL, or an http:// URL on the loopback host`);
}

function readResponseMode(environment: Environment, name: string): 'query' | 'form_post' {
  const value = environment[name] || 'query';
  if (value === 'query' || value === 'form_post') return value;
  throw new StartupError(`${name} must be query or form_post`);
}

function readPrivateKey(environment: Environment, name: string): KeyObject {
  // Many hosts allow only one line per variable.
  const pem = requireSetting(environment, name).replaceAll('\\n', '\n');
  try {
    return createPrivateKey(pem);
  } catch {
    throw new StartupError(`${name} must be a private key in PEM format`);
  }
}

function readCredential(environment: Environment, prefix: string): ProviderSettings['credential'] {
  if (!environment[`${prefix}_PRIVATE_KEY`]) {
    return { clientSecret: requireSetting(environment, `${prefix}_CLIENT_SECRET`) };
  }
  return {
    privateKey: readPrivateKey(environment, `${prefix}_PRIVATE_KEY`),
    keyId: requireSetting(environment, `${prefix}_KEY_ID`),
    teamId: requireSetting(environment, `${prefix}_TEAM_ID`),
  };
}

function readProvider(environment: Environment, id: string): ProviderSettings {
  if (!PROVIDER_ID_PATTERN.test(id)) {
    throw new StartupError(`SIGN_IN_PROVIDERS must list ids such as "apple,google", not "${id}"`);
  }
  const prefix = `SIGN_IN_${id.toUpperCase()}`;
  return {
    id,
    name: environment[`${prefix}_NAME`] || id.charAt(0).toUpperCase() + id.slice(1),
    issuer: readIssuer(environment, `${prefix}_ISSUER`),
    clientId: requireSetting(environment, `${prefix}_CLIENT_ID`),
    credential: readCredential(environment, prefix),
    scopes: environment[`${prefix}_SCOPES`] || 'openid email',
    responseMode: readResponseMode(environment, `${prefix}_RESPONSE_MODE`),
  };
}

export function readProviderSettings(environment: Environment): ProviderSettings[] {
  const ids = environment.SIGN_IN_PROVIDERS?.toLowerCase().match(/[^\s,]+/g) ?? [];
  return [...new Set(ids)].map(id => readProvider(environment, id));
}
