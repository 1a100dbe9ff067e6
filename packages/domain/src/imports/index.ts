export * from './answers';
export * from './columnNames';
export * from './records';
