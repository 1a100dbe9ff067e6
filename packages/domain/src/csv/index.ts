export * from './mimeType';
export * from './toCsv';
