export type { Destination, ScreenName, ScreenParams } from './router';

export { $isOutdated, useIsOnline } from './network';
export { $language, $themeChoice, THEME_CHOICES } from './preferences';
export { router, useTabBadge } from './router';
export {
  $endedBecause,
  $endedBy,
  $session,
  endSession,
  hasProfile,
  restoreSession,
  setUser,
  startSession,
  useUser,
} from './session';
export { deviceStore, parseJson, STORED_FLAG, STORED_IDS } from './stored';
export { today, useToday } from './today';
export { eraseUserStores, userStore } from './userStore';
