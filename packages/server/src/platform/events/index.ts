export * from './bus';
export { isAnyoneListening } from './postgres';
