export type { Engine } from './engine';
export * from './bulk';
export * from './fragments';
export * from './results';
export * from './transaction';
