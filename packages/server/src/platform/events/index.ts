export type * from './envelope';
export * from './bus';
export { isAnyoneListening } from './postgres';
