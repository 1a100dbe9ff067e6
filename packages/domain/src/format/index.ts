// The chart calls these on the UI thread, so they use no library, are marked as worklets,
// and each is declared above its callers.
export * from './days';
export * from './figures';
export * from './language';
export * from './sizes';
