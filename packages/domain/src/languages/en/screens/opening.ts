// What Sign-in and the price list say. A browser starts with only these subjects.
export * from './accounts';
export * from './alerts';
export * from './catalogue';
export * from './common';
export * from './prices';
export * from './closed';
