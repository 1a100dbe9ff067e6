import type { Event } from '@bugsnag/react-native';
import type { CrashReports } from './types';

import Bugsnag from '@bugsnag/react-native';
import Config from 'react-native-config';

import { redact } from './redact';

function keepPrivate(event: Event): void {
  for (const error of event.errors) error.errorMessage = redact(error.errorMessage);
  event.breadcrumbs = [];
  // Bugsnag attaches a thrown value or a cause whole when it is not an Error.
  for (const section of ['error cause', 'notify()', 'promise rejection tracking', 'ErrorUtils globalHandler']) {
    event.clearMetadata(section);
  }
}

export const crashReports: CrashReports = {
  start() {
    // The same key starts the native half, in MainApplication.kt and AppDelegate.swift.
    // Breadcrumbs would carry request addresses and console lines, so none is kept.
    if (Config.BUGSNAG_API_KEY) Bugsnag.start({ onError: keepPrivate, onBreadcrumb: () => false });
  },
  report(error) {
    if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
  },
};
