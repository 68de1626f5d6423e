import type { IdentityProvider } from '../../src/ports/identityProvider.ts';
import type { Environment } from '../../src/settings.ts';

export function createIdentityProviders(_environment: Environment): IdentityProvider[] {
  return [];
}
