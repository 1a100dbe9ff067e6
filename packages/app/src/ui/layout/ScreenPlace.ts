import { createContext } from 'react';

/** What the navigator tells a screen about where it stands. */
interface ScreenPlace {
  title?: string;
  /** A tab's own screen, which has no way back. */
  isTab?: boolean;
  goBack?: () => void;
}

export const ScreenPlaceContext = createContext<ScreenPlace>({});
