import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { codeProofSchema, contactInputSchema, signedInSchema } from '@tarazu/domain/accounts';
import {
  allow,
  clientAddress,
  createRouter,
  DONE,
  doneSchema,
  jsonBody,
  jsonReply,
  languageOf,
  route,
} from '#platform/http';
import { sessions } from '#schema/accounts';
import { sendCode } from './codeDelivery';
import { proveContact } from './codes';
import { deviceNameOf } from './deviceName';
import { endSessions, refuseIfSuspended, startSession } from './sessions';
import { findOrCreateUser } from './users';

export const signInRoutes = createRouter()
  .openapi(
    route('get', '/config', allow('public'), {
      summary: 'How this server can send sign-in codes',
      responses: jsonReply(z.object({ mail: z.boolean(), sms: z.boolean() })),
    }),
    (c) => {
      const { mail, sms } = c.var.platform;
      return c.json({ mail: mail !== null, sms: sms !== null }, 200);
    },
  )
  .openapi(
    route('post', '/auth/code', allow('public'), {
      summary: 'Send a one-time code to a mobile number or e-mail address',
      request: { body: jsonBody(contactInputSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await sendCode(c.var.platform, c.req.valid('json').contact, languageOf(c), clientAddress(c));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('post', '/auth/code/verify', allow('public'), {
      summary: 'Sign in with a code; a new contact gets an account',
      request: { body: jsonBody(codeProofSchema) },
      responses: jsonReply(signedInSchema),
    }),
    async (c) => {
      const { platform } = c.var;
      const proof = c.req.valid('json');
      await proveContact(platform, proof);
      const signedIn = await platform.transaction(async (tx) => {
        const user = await findOrCreateUser(tx, proof.contact, languageOf(c), platform.now());
        refuseIfSuspended(platform.settings, user);
        return startSession(tx, user, deviceNameOf(c), platform.now());
      });
      return c.json(signedIn, 200);
    },
  )
  .openapi(
    route('post', '/auth/sign-out', allow('signed_in'), {
      summary: 'End this session',
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => endSessions(tx, user.id, user.sessionId));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('post', '/auth/revoke', allow('public'), {
      summary: "End a session by its token's SHA-256, so that a device which signs out offline need not keep the token",
      request: { body: jsonBody(z.object({ tokenHash: z.hash('sha256') })) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const digest = Buffer.from(c.req.valid('json').tokenHash, 'hex').toString('base64url');
      await c.var.platform.transaction(async (tx) => {
        const [session] = await tx.select().from(sessions).where(eq(sessions.tokenHash, digest));
        if (session) await endSessions(tx, session.userId, session.id);
      });
      return c.json(DONE, 200);
    },
  );
