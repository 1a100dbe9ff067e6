export * from './documents';
export * from './events';
export * from './inputs';
export * from './offers';
export * from './paymentTerms';
export * from './records';
export * from './terms';
export * from './vocabulary';
