import type { ReactElement } from 'react';
import type { ButtonProps } from '#ui';

import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { errorMessage, reportIfFault } from '#api';
import { translate } from '#i18n';
import { PasskeyFailure } from '#platform/passkeys';
import { Button, Notice, Stack } from '#ui';

/** Nothing is said when the user backed out. */
function passkeyErrorMessage(error: unknown): string | undefined {
  if (error instanceof PasskeyFailure) {
    return error.reason === 'cancelled' ? undefined : translate(`accounts.passkeyFailures.${error.reason}`);
  }
  reportIfFault(error);
  return errorMessage(error);
}

/** Runs a passkey request, and shows above itself why it failed. */
export function PasskeyButton({
  run,
  ...button
}: Pick<ButtonProps, 'label' | 'variant'> & { run: () => Promise<unknown> }): ReactElement {
  const [failure, setFailure] = useState<string>();
  const request = useMutation({
    mutationFn: run,
    onMutate: () => setFailure(undefined),
    onError: (error) => setFailure(passkeyErrorMessage(error)),
  });
  return (
    <Stack gap="sm">
      {!!failure && <Notice kind="error" message={failure} />}
      <Button {...button} icon="key-round" busy={request.isPending} onPress={request.mutate} />
    </Stack>
  );
}
