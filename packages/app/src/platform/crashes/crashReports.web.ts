import type { CrashReports } from './types';

/** Nothing leaves a browser: a fault goes to its console, as an uncaught one would. */
export const crashReports: CrashReports = {
  start() {},
  // eslint-disable-next-line no-console -- This is the browser's only record of the fault.
  report: (error) => console.error(error),
};
