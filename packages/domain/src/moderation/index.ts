export * from './deletion';
export * from './reports';
export * from './staffActions';
