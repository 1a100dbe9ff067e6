import { deviceSessionSchema, passkeySchema } from '@tarazu/domain/accounts';
import { pageOf } from '@tarazu/domain/input';
import { allow, createRouter, DONE, doneSchema, idParams, jsonReply, route, wholeList } from '#platform/http';
import { endOtherSessions, listPasskeys, listSessions, removePasskey, signOutDevice } from './devices';

export const deviceRoutes = createRouter()
  .openapi(
    route('get', '/me/passkeys', allow('signed_in'), {
      summary: 'My passkeys',
      responses: jsonReply(pageOf(passkeySchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await listPasskeys(platform.db, user.id)), 200);
    },
  )
  .openapi(
    route('delete', '/me/passkeys/{id}', allow('signed_in'), {
      summary: 'Remove a passkey',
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
    route('get', '/me/sessions', allow('signed_in'), {
      summary: 'The devices on which I am signed in',
      responses: jsonReply(pageOf(deviceSessionSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await listSessions(platform.db, user.id, user.sessionId)), 200);
    },
  )
  .openapi(
    route('delete', '/me/sessions', allow('signed_in'), {
      summary: 'Sign out every other device',
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => endOtherSessions(tx, user.id, user.sessionId));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('delete', '/me/sessions/{id}', allow('signed_in'), {
      summary: 'Sign out one device',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => signOutDevice(tx, user.id, c.req.valid('param').id));
      return c.json(DONE, 200);
    },
  );
