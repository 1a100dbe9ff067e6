export * from './inputs';
export * from './records';
