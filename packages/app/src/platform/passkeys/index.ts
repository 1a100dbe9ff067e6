export * from './failure';
export { passkeys } from './passkeys';
