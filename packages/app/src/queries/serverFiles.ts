import type { ServerFile, ShareOutcome } from '#platform/share';

import { exchange } from '#api';
import { shareDownload } from '#platform/share';

/** It fails as any other request does, but has no time limit. */
export function shareServerFile(file: ServerFile): Promise<ShareOutcome> {
  return shareDownload(file, exchange);
}
