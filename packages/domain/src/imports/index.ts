export * from './answers';
export * from './columnNames';
export type * from './findings';
export * from './records';
