export * from './balances';
export * from './changes';
export * from './charges';
export * from './entries';
export * from './months';
export * from './parties';
export * from './saudas';
export * from './versions';
