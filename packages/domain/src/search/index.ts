export * from './createSearch';
export * from './nameKey';
export * from './soundKey';
