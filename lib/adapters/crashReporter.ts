export interface CrashReporter {
  /** For errors that the app catches. The reporter sees uncaught errors by itself. */
  reportError(error: unknown): void;
}
