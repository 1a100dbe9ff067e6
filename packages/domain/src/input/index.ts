export * from './fields';
export * from './issues';
export * from './pageSizes';
export * from './paging';
export * from './typedNumber';

export * from './invisible';
