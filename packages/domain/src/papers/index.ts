export * from './chatText';
export * from './paper';
export * from './qrOutline';
export * from './wording';
