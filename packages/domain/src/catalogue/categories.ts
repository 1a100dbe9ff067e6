export const COMMODITY_CATEGORIES = ['pulses', 'spices', 'grain', 'vegoil_oilseed', 'oil_meal', 'other'] as const;
export type CommodityCategory = (typeof COMMODITY_CATEGORIES)[number];
