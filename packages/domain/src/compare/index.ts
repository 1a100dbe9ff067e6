export * from './indexing';
export * from './lines';
export * from './ranges';
export * from './seasons';
