import type { Layout } from '#platform/layout';

import { Refusal } from '@tarazu/domain/messages';
import { runApart } from '#platform/apart';

const TIMEOUT_MS = 60_000;

/** Takes the location and all other metadata out of a picture's file. */
export async function cleanPicture({ pictureWorker }: Layout, file: string): Promise<void> {
  const printed = await runApart([pictureWorker, file], { timeout: TIMEOUT_MS });
  if (printed.length > 0) throw new Refusal('invalid', 'document_damaged', { params: { limit: Number(printed) } });
}
