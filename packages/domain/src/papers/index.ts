export * from './chatText';
export * from './paper';
export * from './printable';
export * from './qrOutline';
export * from './wording';
