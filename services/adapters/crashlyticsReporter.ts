import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './CrashReporter';

/** Creating the reporter also installs Crashlytics' handlers for uncaught errors and rejections. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    recordError(error) {
      // A thrown value that is not an Error could be a record with personal data, so only its type is sent.
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(`thrown value of type ${typeof error}`),
      );
    },
  };
}
