export * from './distance';
export * from './fields';
export * from './names';
export * from './states';

export { STATE_SPELLINGS } from './spellings';
