export * from './distance';
export * from './names';
export * from './states';

// By name, so that Metro runs these, and zod, only when they are used.
export { districtField, stateField } from './fields';
export { STATE_SPELLINGS } from './spellings';
