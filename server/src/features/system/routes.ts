import type { ServerConfig } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { definePublicRoute } from '../../http/route.ts';
import { isGazetteerLoaded } from '../places/gazetteer.ts';

export function createSystemFeature(context: ServerContext): Feature {
  const { termsUrl, privacyUrl, supportEmail } = context.settings;
  const config: ServerConfig = {
    signInProviders: context.identityProviders.map(({ id, name }) => ({ id, name })),
    paymentsEnabled: context.paymentProvider !== null,
    termsUrl,
    privacyUrl,
    supportEmail,
  };

  return {
    routes: [
      // The query doubles as the database check: when it fails, the response is a 503.
      definePublicRoute('GET /health', async () => ({
        placesReady: await isGazetteerLoaded(context.db),
      })),
      definePublicRoute('GET /config', () => config),
    ],
  };
}
