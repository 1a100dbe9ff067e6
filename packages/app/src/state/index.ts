export type { ThemeChoice } from './preferences';
export type { Destination, ScreenName, ScreenParams } from './router';
export type { Session } from './session';

export { useIsOnline } from './network';
export { $language, $themeChoice, THEME_CHOICES } from './preferences';
export { router, useTabBadge } from './router';
export { $session, $wasSignedOut, endSession, restoreSession, setUser, startSession, useUser } from './session';
export { deviceStore } from './stored';
export { eraseUserStores, userStore } from './userStore';
