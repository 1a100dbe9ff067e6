import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import type { Question } from './sheets/confirm';

import { useMutation } from '@tanstack/react-query';

import { invalidate, reportIfFault } from '#api';
import { toast } from './feedback/toast';
import { confirm } from './sheets/confirm';

interface ActionOptions<Input, Result> {
  /** `mutate` puts this to the user first, and does nothing unless they agree. */
  ask?: (input: Input) => Question;
  run: (input: Input) => Promise<Result>;
  /** Refetched afterwards, also after a refusal, which often means that the screen was out of date. */
  invalidates?: QueryKey[];
  /** The words of a toast. */
  success?: string;
  /** The screen shows `error` itself, in place of a toast. */
  showsOwnFailure?: boolean;
  onSuccess?: (result: Result, input: Input) => unknown;
}

/** A write that needs no form. Offline it fails at once and is never sent later; any failure shows in a toast. */
export function useAction<Result, Input = void>({
  ask,
  run,
  invalidates = [],
  success,
  showsOwnFailure,
  onSuccess,
}: ActionOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const mutation = useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess: (result, input) => {
      if (success) toast.success(success);
      return onSuccess?.(result, input);
    },
    onError: (error) => {
      reportIfFault(error);
      if (!showsOwnFailure) toast.error(error);
    },
    onSettled: () => invalidate(...invalidates),
  });
  if (!ask) return mutation;
  return {
    ...mutation,
    async mutate(...call) {
      if (await confirm(ask(call[0] as Input))) mutation.mutate(...call);
    },
  };
}
