export * from './context';
export * from './cursor';
export { statusOf } from './errors';
export * from './jsonStream';
export * from './permissions';
export * from './router';
export * from './streamReply';
export * from './timeCursor';
export * from './upload';
