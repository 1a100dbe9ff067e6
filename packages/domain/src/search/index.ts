export * from './createSearch';
export * from './facetSearch';
export * from './nameKey';
export * from './priceSearch';
export * from './soundKey';
