export interface CrashReports {
  /** Called once, by the entry. Uncaught errors are reported from then on. */
  start(): void;
  /** For a fault that was caught, as by an error boundary. Not for refusals or a lost connection. */
  report(error: unknown): void;
}
