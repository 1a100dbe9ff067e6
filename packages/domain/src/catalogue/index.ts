export * from './categories';
export * from './inputs';
export * from './names';
export * from './records';
