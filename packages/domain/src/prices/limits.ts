export const MAX_VARIETY_LENGTH = 80;
export const MAX_PINS = 20;
export const MAX_PRICE_ALERTS = 50;
export const MAX_CHART_DAYS = 20_000;
export const MAX_HOME_CROPS = 12;
