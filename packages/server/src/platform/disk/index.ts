export * from './missing';
export * from './processes';
export * from './scratch';
export * from './space';
export * from './sync';
