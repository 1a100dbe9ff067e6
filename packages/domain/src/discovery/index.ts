export * from './records';
export * from './spread';
