import { SignJWT } from 'jose';
import { ClientSecretPost, type ClientAuth } from 'openid-client';
import type { ProviderSettings } from './providerSettings.ts';

const SIGNED_SECRET_LIFETIME = '5 minutes';

export function createClientAuthentication({ credential }: ProviderSettings): ClientAuth {
  if ('clientSecret' in credential) return ClientSecretPost(credential.clientSecret);

  return async (server, client, body) => {
    const signedSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: credential.keyId })
      .setIssuer(credential.teamId)
      .setSubject(client.client_id)
      .setAudience(server.issuer)
      .setIssuedAt()
      .setExpirationTime(SIGNED_SECRET_LIFETIME)
      .sign(credential.privateKey);
    body.set('client_id', client.client_id);
    body.set('client_secret', signedSecret);
  };
}
