export * from './gstNumber';
