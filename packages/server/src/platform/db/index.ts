export type { Engine } from './engine';
export { inChainedTransactions } from './chain';
export * from './bulk';
export * from './fragments';
export * from './results';
export * from './transaction';

export * from './rounds';
