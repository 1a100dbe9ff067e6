export type * from './locale';
export * from './names';
export * from './texts';
