/** Receives errors that the app caught. Reports carry no user ID, address or location. */
export interface CrashReporter {
  recordError: (error: unknown) => void;
}
