// The chart calls these on the UI thread, so they import nothing, are marked as worklets,
// and each is declared above its callers.
export * from './days';
export * from './figures';
export * from './language';
