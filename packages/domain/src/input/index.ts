export * from './fields';
export * from './issues';
export * from './paging';
export * from './typedNumber';
