export * from './categories';
export * from './hindiNames';
export * from './inputs';
export * from './joins';
export * from './knownMandiId';
export * from './names';
export * from './records';
