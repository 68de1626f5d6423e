import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../types/device';

const consoleReporter: CrashReporter = {
  setUserId: () => {},
  reportError: error => console.error(error.stack),
};

/** `Bugsnag.start` throws unless the native client has started, which requires `apiKey`. */
export function createCrashReporter(apiKey: string): CrashReporter {
  if (apiKey === '') return consoleReporter;

  // Network and console breadcrumbs would contain coordinates and search text.
  Bugsnag.start({ onBreadcrumb: () => false });

  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    reportError({ name, message, stack }) {
      // The copy omits all other properties: an axios error holds the session token.
      Bugsnag.notify(Object.assign(new Error(message), { name, stack }));
    },
  };
}
