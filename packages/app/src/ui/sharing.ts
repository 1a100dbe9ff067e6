import type { UseMutationResult } from '@tanstack/react-query';
import type { ShareOutcome } from '#platform/share';

import { useT } from '#i18n';
import { shareText } from '#platform/share';
import { toast } from './feedback/toast';
import { useAction } from './useAction';

/** Opens the share sheet, or says that the text was copied where there is none. */
export function useShareText(onShared?: () => void): UseMutationResult<ShareOutcome, Error, string> {
  const t = useT();
  return useAction({
    run: shareText,
    onSuccess(outcome) {
      if (outcome === 'copied') toast.success(t('common.copied'));
      if (outcome !== 'cancelled') onShared?.();
    },
  });
}

/** Makes a file and offers it through the share sheet, or says that it was downloaded where there is none. */
export function useShareFile<Input = void>(
  share: (input: Input) => Promise<ShareOutcome>,
): UseMutationResult<ShareOutcome, Error, Input> {
  const t = useT();
  return useAction({
    run: share,
    onSuccess: (outcome) => outcome === 'downloaded' && toast.success(t('common.downloaded')),
  });
}
