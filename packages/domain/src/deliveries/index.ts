export * from './account';
export * from './terms';
export * from './trucks';
