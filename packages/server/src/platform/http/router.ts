import type { RouteConfig } from '@hono/zod-openapi';
import type { HttpEnv } from './context';
import type { RouteAccess } from './permissions';

import { OpenAPIHono } from '@hono/zod-openapi';
import * as z from 'zod';

import { idField, refusalFromError } from '@tarazu/domain/input';
import { RememberingRouter } from './matching';

export interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export const idParams = z.object({ id: idField });

/** The reply of a write that leaves no record to return. */
export const doneSchema = z.object({ done: z.literal(true) });
export const DONE = { done: true } as const;

export function createRouter(): OpenAPIHono<HttpEnv> {
  return new OpenAPIHono<HttpEnv>({
    router: new RememberingRouter(),
    defaultHook(result, c) {
      if (!result.success) throw refusalFromError(result.error);
      // A write acts on the very record that its path names, or on none.
      if (result.target !== 'param' || c.req.method === 'GET') return c.get('rules').amendInput(c, result.data);
    },
  });
}

/** A route cannot be declared without saying who may use it. */
export function route<
  Method extends RouteConfig['method'],
  Path extends string,
  Details extends Pick<RouteConfig, 'summary' | 'description' | 'request' | 'responses'>,
>(
  method: Method,
  path: Path,
  access: RouteAccess,
  details: Details,
): { method: Method; path: Path } & RouteAccess & Details {
  return { method, path, ...access, ...details };
}

/** Without `required`, a request that has no body would skip validation. */
export function jsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export const BINARY = { type: 'string', format: 'binary' } as const;

/**
 * A reply is typed as what its schema reads, so a record in paise must be encoded first. The error reply is in the
 * document but not in the type, so the typed client sees the successful shape alone.
 */
export function jsonReply<Schema extends z.ZodType>(
  schema: Schema,
): {
  200: JsonContent<z.ZodType<z.input<Schema>>> & { description: string };
} {
  const replies = {
    200: { description: 'Success', content: { 'application/json': { schema: schema as z.ZodType<z.input<Schema>> } } },
    default: { $ref: '#/components/responses/Error' },
  };
  return replies;
}
