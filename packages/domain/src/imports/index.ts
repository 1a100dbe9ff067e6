export * from './answers';
export * from './records';
