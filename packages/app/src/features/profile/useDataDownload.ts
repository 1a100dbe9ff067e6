import type { UseMutationResult } from '@tanstack/react-query';
import type { ShareOutcome } from '#platform/share';

import { api, fetchWithin } from '#api';
import { shareFile } from '#platform/share';
import { today } from '#state';
import { useShareFile } from '#ui';

const DOWNLOAD_WAIT_MS = 300_000;

export function useDataDownload(): UseMutationResult<ShareOutcome, Error, void> {
  return useShareFile(async () => {
    const reply = await api.me.data.$get(undefined, { fetch: fetchWithin(DOWNLOAD_WAIT_MS) });
    return shareFile({
      name: `tarazu-my-data-${today()}.json`,
      mimeType: 'application/json',
      text: await reply.text(),
    });
  });
}
