import type { ApiClient, Json } from './client';

import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (entries: [string | number, Json][]) => isoCBOR.encode(new Map(entries));

/** Holds one ES256 passkey and answers as WebAuthn says a device does. */
export class Authenticator {
  private readonly id = randomBytes(16);
  keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  verifiesUser = true;

  constructor(public origin: string) {}

  create({ challenge, rp }: Json): Json {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    // prettier-ignore
    const coseKey = cbor([[1, 2], [3, -7], [-1, 1], [-2, Buffer.from(x!, 'base64url')], [-3, Buffer.from(y!, 'base64url')]]);
    const credential = [Buffer.alloc(16), Buffer.from([0, this.id.length]), this.id, coseKey];
    const authData = Buffer.concat([this.authenticatorData(rp.id, HAS_CREDENTIAL), ...credential]);
    return this.answer({
      clientDataJSON: encode(this.clientData('webauthn.create', challenge)),
      attestationObject: encode(cbor(Object.entries({ fmt: 'none', attStmt: new Map(), authData }))),
    });
  }

  get({ challenge, rpId }: Json): Json {
    const clientData = this.clientData('webauthn.get', challenge);
    const authData = this.authenticatorData(rpId);
    const signed = Buffer.concat([authData, hash('sha256', clientData, 'buffer')]);
    return this.answer({
      clientDataJSON: encode(clientData),
      authenticatorData: encode(authData),
      signature: encode(sign('sha256', signed, this.keys.privateKey)),
    });
  }

  private clientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private authenticatorData(rpId: string, extraFlags = 0): Buffer {
    const flags = USER_PRESENT | (this.verifiesUser ? USER_VERIFIED : 0) | extraFlags;
    return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  private answer(response: Json): Json {
    return { id: encode(this.id), rawId: encode(this.id), type: 'public-key', clientExtensionResults: {}, response };
  }
}

export async function addPasskey(user: ApiClient, origin = user.url): Promise<Authenticator> {
  const authenticator = new Authenticator(origin);
  await user.post('/me/passkeys', authenticator.create(await user.post('/me/passkeys/options')));
  return authenticator;
}
