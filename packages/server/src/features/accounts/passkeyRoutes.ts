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
import { allow, createRouter, DONE, doneSchema, jsonBody, jsonReply, route } from '#platform/http';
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
    route('post', '/auth/passkey/options', allow('public'), {
      summary: 'Start signing in with a passkey',
      responses: jsonReply(requestOptions),
    }),
    async (c) => c.json(await beginPasskeySignIn(c.var.platform), 200),
  )
  .openapi(
    route('post', '/auth/passkey/verify', allow('public'), {
      summary: 'Sign in with a passkey',
      request: { body: jsonBody(assertion) },
      responses: jsonReply(signedInSchema),
    }),
    async (c) => c.json(await signInWithPasskey(c.var.platform, c.req.valid('json'), deviceNameOf(c)), 200),
  )
  .openapi(
    route('post', '/me/passkeys/options', allow('signed_in'), {
      summary: 'Start adding a passkey',
      responses: jsonReply(creationOptions),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.limits.spend(NEW_PASSKEYS, user.id);
      return c.json(await beginAddingPasskey(platform, user.id), 200);
    },
  )
  .openapi(
    route('post', '/me/passkeys', allow('signed_in'), {
      summary: 'Add a passkey',
      request: { body: jsonBody(registration) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await addPasskey(platform, user, c.req.valid('json'), deviceNameOf(c));
      return c.json(DONE, 200);
    },
  );
