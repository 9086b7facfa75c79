import type { CrashReporter } from '@/services/adapters/CrashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError(error) {
    console.error('Crash report:', error);
  },
};
