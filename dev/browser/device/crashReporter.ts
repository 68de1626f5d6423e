import type { CrashReporter } from '../../../src/types/device';

let currentUserId: string | null = null;

export const crashReporter: CrashReporter = {
  setUserId(userId) {
    currentUserId = userId;
  },
  reportError: error => console.error(`Crash report (userId: ${currentUserId})`, error),
};
