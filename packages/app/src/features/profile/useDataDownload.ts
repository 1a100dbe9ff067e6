import type { UseMutationResult } from '@tanstack/react-query';
import type { ShareOutcome } from '#platform/share';

import { shareFile } from '#platform/share';
import { fetchMyData } from '#queries/accounts';
import { today } from '#state';
import { useShareFile } from '#ui';

export function useDataDownload(): UseMutationResult<ShareOutcome, Error, void> {
  return useShareFile(async () => {
    const text = await fetchMyData();
    return shareFile({ name: `tarazu-my-data-${today()}.json`, mimeType: 'application/json', text });
  });
}
