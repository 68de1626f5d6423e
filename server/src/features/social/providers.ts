import type { ServerContext } from '../../context.ts';
import type { IdentityProvider } from '../../ports/identityProvider.ts';

export function findProvider(context: ServerContext, id: string): IdentityProvider | undefined {
  return context.identityProviders.find(provider => provider.id === id);
}

/** Each provider has its own callback, so one provider's response cannot pass as another's. */
export function getCallbackUrl({ settings }: ServerContext, provider: IdentityProvider): string {
  return `${settings.publicUrl}/auth/social/${provider.id}/callback`;
}
