export * from './limits';
export * from './records';
