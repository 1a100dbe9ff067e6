export * from './deletion';
export * from './deletionEffects';
export * from './records';
export * from './reports';
export * from './staffActions';
