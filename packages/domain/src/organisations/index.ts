export * from './gstNumber';
export * from './membership';
export * from './panel';
export * from './periods';
