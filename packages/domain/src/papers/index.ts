export * from './chatText';
export * from './paper';
export * from './wording';
