export * from './analysis';
export * from './forecastRules';
export * from './news';
export * from './writing';
