import type { ImportAnswers, PriceImportDetail } from '@tarazu/domain/imports';

import { useMutation, useMutationState } from '@tanstack/react-query';

import { toast } from '#ui';
import { answerImport } from '../queries';

export interface DraftAnswers {
  /** With the changes that are still on their way, so that a switch moves at once. */
  answers: ImportAnswers;
  answer: (change: ImportAnswers) => void;
  isSending: boolean;
}

export function useDraftAnswers({ id, answers }: PriceImportDetail): DraftAnswers {
  const mutationKey = ['answers', id];
  const { mutate } = useMutation({
    mutationKey,
    // One after the other, so that the last tap has the last word.
    scope: { id },
    mutationFn: (change: ImportAnswers) => answerImport(id, change),
    onError: (error) => toast.error(error),
  });
  const changes = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return { answers: Object.assign({}, answers, ...changes), answer: mutate, isSending: changes.length > 0 };
}
