import { deviceSessionSchema, passkeySchema } from '@tarazu/domain/accounts';
import { pageOf } from '@tarazu/domain/input';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonReply, wholeList } from '#platform/http';
import { endOtherSessions, listPasskeys, listSessions, removePasskey } from './devices';
import { endSessions } from './sessions';

export const deviceRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/me/passkeys',
      summary: 'My passkeys',
      ...allow('signed_in'),
      responses: jsonReply(pageOf(passkeySchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await listPasskeys(platform.db, user.id)), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/me/passkeys/{id}',
      summary: 'Remove a passkey',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await removePasskey(platform.db, user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/me/sessions',
      summary: 'The devices on which I am signed in',
      ...allow('signed_in'),
      responses: jsonReply(pageOf(deviceSessionSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await listSessions(platform.db, user.id, user.sessionId)), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/me/sessions',
      summary: 'Sign out every other device',
      ...allow('signed_in'),
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => endOtherSessions(tx, user.id, user.sessionId));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/me/sessions/{id}',
      summary: 'Sign out one device',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => endSessions(tx, user.id, c.req.valid('param').id));
      return c.json(DONE, 200);
    },
  );
