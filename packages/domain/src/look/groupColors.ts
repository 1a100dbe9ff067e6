import type { CommodityCategory } from '#catalogue';
import type { Theme } from './tokens';

/** For a commodity's picture, drawn on a tint of the same colour. None is the red or green of a price's move. */
export const GROUP_COLORS: Record<Theme['name'], Record<CommodityCategory, string>> = {
  dark: {
    grain: '#f2b84b',
    pulses: '#f29a6b',
    vegoil_oilseed: '#b9d457',
    spices: '#f08bb4',
    oil_meal: '#c4ad94',
    other: '#5ccbd6',
  },
  light: {
    grain: '#946200',
    pulses: '#a8481a',
    vegoil_oilseed: '#587209',
    spices: '#a82a63',
    oil_meal: '#75583a',
    other: '#0b6e7a',
  },
};
