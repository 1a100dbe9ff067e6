import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { SignedIn } from '@tarazu/domain/accounts';
import type { Platform } from '#platform';
import type { Caller } from '#platform/http';

import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { eq } from 'drizzle-orm';

import { addMinutes } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { sha256 } from '#platform/hash';
import { passkeyChallenges, passkeys, sessions } from '#schema/accounts';
import { refuseIfSuspended, startSession } from './sessions';
import { getUser } from './users';

const CHALLENGE_MINUTES = 5;

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: string): Promise<boolean>;
}

function relyingPartyId({ settings }: Platform): string {
  return new URL(settings.PUBLIC_URL).hostname;
}

function androidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

async function keepChallenge({ db, now }: Platform, challenge: string, userId: string | null): Promise<void> {
  await db
    .insert(passkeyChallenges)
    .values({ challengeHash: sha256(challenge), userId, expiresAt: addMinutes(now(), CHALLENGE_MINUTES) });
}

function expectations(platform: Platform, userId: string | null): Expectations {
  const { PUBLIC_URL, ANDROID_CERT_FINGERPRINTS } = platform.settings;
  return {
    expectedRPID: relyingPartyId(platform),
    expectedOrigin: [PUBLIC_URL, ...ANDROID_CERT_FINGERPRINTS.map(androidOrigin)],
    // The library keeps no state, so deleting the challenge is all that stops a replay.
    async expectedChallenge(challenge) {
      const [issued] = await platform.db
        .delete(passkeyChallenges)
        .where(eq(passkeyChallenges.challengeHash, sha256(challenge)))
        .returning();
      return issued?.userId === userId && issued.expiresAt > platform.now();
    },
  };
}

export async function beginAddingPasskey(
  platform: Platform,
  userId: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const { contact, name } = await getUser(platform.db, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Tarazu',
    rpID: relyingPartyId(platform),
    userID: Buffer.from(userId),
    userName: contact ?? userId,
    userDisplayName: name ?? contact ?? '',
    excludeCredentials: await platform.db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.userId, userId)),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(platform, options.challenge, userId);
  return options;
}

export async function addPasskey(
  platform: Platform,
  { id: userId, sessionId }: Caller,
  response: RegistrationResponseJSON,
  deviceName: string | null,
): Promise<void> {
  const verdict = await verifyRegistrationResponse({ response, ...expectations(platform, userId) }).catch(() => null);
  if (!verdict?.verified) throw new Refusal('invalid', 'passkey_not_saved');

  const { id: credentialId, publicKey, counter } = verdict.registrationInfo.credential;
  const [added] = await platform.db
    .insert(passkeys)
    .values({
      userId,
      credentialId,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      deviceName,
      createdAt: platform.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!added) throw new Refusal('conflict', 'passkey_not_saved');
  await platform.db.update(sessions).set({ passkeyId: added.id }).where(eq(sessions.id, sessionId));
}

export async function beginPasskeySignIn(platform: Platform): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({ rpID: relyingPartyId(platform), userVerification: 'required' });
  await keepChallenge(platform, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  platform: Platform,
  response: AuthenticationResponseJSON,
  deviceName: string | null,
): Promise<SignedIn> {
  const [passkey] = await platform.db.select().from(passkeys).where(eq(passkeys.credentialId, response.id));
  if (!passkey) throw new Refusal('unauthenticated', 'passkey_refused');

  const credential = {
    id: passkey.credentialId,
    publicKey: Buffer.from(passkey.publicKey, 'base64url'),
    counter: passkey.counter,
  };
  const verdict = await verifyAuthenticationResponse({ response, credential, ...expectations(platform, null) }).catch(
    () => null,
  );
  if (!verdict?.verified) throw new Refusal('unauthenticated', 'passkey_refused');

  return platform.transaction(async (tx) => {
    const now = platform.now();
    await tx
      .update(passkeys)
      .set({ counter: verdict.authenticationInfo.newCounter, lastUsedAt: now })
      .where(eq(passkeys.id, passkey.id));
    const user = await getUser(tx, passkey.userId);
    refuseIfSuspended(platform.settings, user);
    return startSession(tx, user, deviceName, now, passkey.id);
  });
}
