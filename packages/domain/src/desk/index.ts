export * from './calendar';
export * from './closures';
export * from './plausibility';
export * from './quotedUnits';
export * from './revisions';
