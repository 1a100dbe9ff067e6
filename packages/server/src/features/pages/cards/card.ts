import type { Commodity } from '@tarazu/domain/catalogue';
import type { Rupees } from '@tarazu/domain/money';

/** The shape that chats show in full above a link. */
export const CARD_WIDTH = 1200;
export const CARD_HEIGHT = 630;
/** Each row beyond these makes a card taller. */
export const ROWS_IN_A_CARD = 4;

export interface Rate {
  label: string;
  note?: string;
  crop?: Commodity;
  price: Rupees;
  change?: Rupees | null;
}

export interface Trend {
  days: readonly number[];
  values: readonly number[];
}

/** A picture to forward. Under its heading it has one figure, a list of rates, or a few lines of text. */
export interface Card {
  title: string;
  subtitle: string;
  crop?: Commodity;
  figure?: Omit<Rate, 'label' | 'crop'>;
  trend?: Trend;
  rates?: Rate[];
  /** How many more rates there are than it shows. */
  leftOut?: number;
  text?: string;
}
