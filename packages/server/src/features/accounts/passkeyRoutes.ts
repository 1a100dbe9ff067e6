import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { RateLimit } from '#platform/limits';

import * as z from 'zod';

import { signedInSchema } from '@tarazu/domain/accounts';
import { textField } from '@tarazu/domain/input';
import { allow, createRoute, createRouter, DONE, doneSchema, jsonBody, jsonReply } from '#platform/http';
import { deviceNameOf } from './deviceName';
import { addPasskey, beginAddingPasskey, beginPasskeySignIn, signInWithPasskey } from './passkeys';

const NEW_PASSKEYS: RateLimit = { name: 'new-passkeys', times: 20, perMinutes: 24 * 60 };

/** WebAuthn defines these shapes and the library checks them, so here they are only named. */
function webAuthn<Shape>(description: string, checked: z.ZodRawShape = {}): z.ZodType<Shape, Shape> {
  return z.looseObject(checked).describe(description) as unknown as z.ZodType<Shape, Shape>;
}

const creationOptions = webAuthn<PublicKeyCredentialCreationOptionsJSON>('PublicKeyCredentialCreationOptionsJSON');
const requestOptions = webAuthn<PublicKeyCredentialRequestOptionsJSON>('PublicKeyCredentialRequestOptionsJSON');
const registration = webAuthn<RegistrationResponseJSON>('RegistrationResponseJSON');
const assertion = webAuthn<AuthenticationResponseJSON>('AuthenticationResponseJSON', {
  id: textField(1400).default(''),
});

export const passkeyRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/passkey/options',
      summary: 'Start signing in with a passkey',
      ...allow('public'),
      responses: jsonReply(requestOptions),
    }),
    async (c) => c.json(await beginPasskeySignIn(c.var.platform), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/passkey/verify',
      summary: 'Sign in with a passkey',
      ...allow('public'),
      request: { body: jsonBody(assertion) },
      responses: jsonReply(signedInSchema),
    }),
    async (c) => c.json(await signInWithPasskey(c.var.platform, c.req.valid('json'), deviceNameOf(c)), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/me/passkeys/options',
      summary: 'Start adding a passkey',
      ...allow('signed_in'),
      responses: jsonReply(creationOptions),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.limits.spend(NEW_PASSKEYS, user.id);
      return c.json(await beginAddingPasskey(platform, user.id), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/me/passkeys',
      summary: 'Add a passkey',
      ...allow('signed_in'),
      request: { body: jsonBody(registration) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await addPasskey(platform, user.id, c.req.valid('json'), deviceNameOf(c));
      return c.json(DONE, 200);
    },
  );
