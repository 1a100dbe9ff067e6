export { createRoute } from '@hono/zod-openapi';

export * from './context';
export * from './cursor';
export * from './permissions';
export * from './router';
export * from './timeCursor';
