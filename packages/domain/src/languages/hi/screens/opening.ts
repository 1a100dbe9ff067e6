// What Sign-in, the price list and Commodity Detail say. A browser starts with only these subjects.
export * from './accounts';
export * from './alerts';
export * from './catalogue';
export * from './commodity';
export * from './common';
export * from './content';
export * from './prices';
export * from './profile';
export * from './closed';
