export * from './deletion';
export * from './records';
export * from './reports';
export * from './staffActions';
