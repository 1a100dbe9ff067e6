import { noop } from 'es-toolkit';
import * as v from 'valibot';

import { $online } from '#platform/network';
import { $endedBy, $session, deviceStore } from '#state';

// This is in the first download, since a device can learn that its session has ended before any screen has loaded.

const holderSchema = v.object({ contact: v.nullable(v.string()), signedOut: v.optional(v.boolean()) });
export type Holder = v.InferOutput<typeof holderSchema>;

/** The users of whose books this device may hold a copy, by id. */
export const $holders = deviceStore('books.holders', { schema: v.record(v.string(), holderSchema), initial: {} });

/** Calls `review` whenever someone who is not signed in may have left a copy. If it fails, it is called again later. */
export function watchHolders(review: () => Promise<void>): void {
  function reviewIfNeeded(): void {
    if (Object.keys($holders.get()).some((id) => id !== $session.get()?.user.id)) review().catch(noop);
  }
  const note = (id: string, holder: Holder): void => $holders.set({ ...$holders.get(), [id]: holder });

  $session.subscribe((session, previous) => {
    if (previous && !session)
      note(previous.user.id, { contact: previous.user.contact, signedOut: $endedBy.get() === 'user' });
    if (session) note(session.user.id, { contact: session.user.contact });
    reviewIfNeeded();
  });
  $online.listen(reviewIfNeeded);
}
