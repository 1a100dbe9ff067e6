import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { noop } from 'es-toolkit';

import { endLater, endOnServer } from '#api';
import { $online } from '#platform/network';
import { $endedBy, $session, endSession, eraseUserStores } from '#state';

/** Apart from `#api`, so that the hash function is no part of the first download. */
export async function signOut(): Promise<void> {
  const session = $session.get();
  if (!session) return;
  // Set first, because the server closes the socket before it replies.
  $endedBy.set('user');
  const tokenHash = bytesToHex(sha256(utf8ToBytes(session.token)));
  // A full device must still sign out.
  if (!$online.get() || !(await endOnServer(tokenHash))) await endLater(tokenHash).catch(noop);
  await endSession();
  await eraseUserStores(session.user.id);
}
