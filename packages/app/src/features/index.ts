import type { Me } from '@tarazu/domain/accounts';
import type { ComponentType } from 'react';
import type { TextKey } from '#i18n';
import type { ScreenName, ScreenParams } from '#state';

/** A screen whose params are all optional gets an empty object, never undefined. */
type ParamsOf<Name extends ScreenName> = [ScreenParams[Name]] extends [undefined]
  ? object
  : NonNullable<ScreenParams[Name]>;

export interface ScreenProps<Name extends ScreenName> {
  params: ParamsOf<Name>;
  /** Changes some params in place. The browser's address follows, so a reload comes back to the same view. */
  setParams: (changes: Partial<ParamsOf<Name>>) => void;
}

export type Loader<Part> = () => Promise<{ default: Part }>;

export interface ScreenEntry<Name extends ScreenName> {
  /** Under /app, such as `trades/:tradeId`. Other params go in the query string, so every param is a string. */
  path: string;
  title: TextKey;
  load: Loader<ComponentType<ScreenProps<Name>>>;
  /** Gives the screen the root that a chart's gestures need. */
  hasChart?: boolean;
  /** Anyone else who follows a link here is told that they have no access. The server has the last word. */
  allows?: (user: Me) => boolean;
}

/** What a feature's `screens.ts` hands to the navigator. That file is in the first load, so it imports little. */
export interface Feature {
  screens: { [Name in ScreenName]?: ScreenEntry<Name> };
  /** Mounted for as long as a user is signed in, for syncing, live events and tab badges. It usually draws nothing. */
  whileSignedIn?: Loader<ComponentType>;
}

export { isReporter, isStaff } from '@tarazu/domain/accounts';

export function isAdmin(user: Me): boolean {
  return user.staffRole === 'admin';
}
