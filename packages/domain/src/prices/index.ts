export * from './crossing';
export * from './inputs';
export * from './performance';
export * from './quotes';
export * from './records';
export * from './selling';
export * from './timeline';
