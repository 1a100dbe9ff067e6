import type { QueryKey, UseMutationResult } from '@tanstack/react-query';

import { useMutation } from '@tanstack/react-query';

import { invalidate, reportIfFault } from '../api';
import { toast } from './feedback/toast';

interface ActionOptions<Input, Result> {
  run: (input: Input) => Promise<Result>;
  /** Refetched afterwards, also after a refusal, which often means that the screen was out of date. */
  invalidates?: QueryKey[];
  /** The words of a toast. */
  success?: string;
  onSuccess?: (result: Result, input: Input) => unknown;
}

/** A write that needs no form. Offline it fails at once and is never sent later; any failure shows in a toast. */
export function useAction<Result, Input = void>({
  run,
  invalidates = [],
  success,
  onSuccess,
}: ActionOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess: (result, input) => {
      if (success) toast.success(success);
      return onSuccess?.(result, input);
    },
    onError: (error) => {
      reportIfFault(error);
      toast.error(error);
    },
    onSettled: () => invalidate(...invalidates),
  });
}
