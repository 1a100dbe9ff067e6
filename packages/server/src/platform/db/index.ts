export type { Engine } from './engine';
export * from './results';
export * from './transaction';
