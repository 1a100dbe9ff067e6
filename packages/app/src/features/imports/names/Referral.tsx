import type { PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { isAdmin } from '#features';
import { useT } from '#i18n';
import { draftUnknownRows, referToAdmins } from '#queries/names';
import { router, useUser } from '#state';
import { Button, Stack, Text, useAction } from '#ui';

/** An analyst hands a file's unknown names to the admins. An admin adds them, here if the rest is already saved. */
export function Referral({ record: { id, status, report } }: { record: PriceImportDetail }): ReactElement | null {
  const t = useT();
  const mayAdd = isAdmin(useUser());
  const send = useAction({ ...referToAdmins });
  const load = useAction({ ...draftUnknownRows, onSuccess: (draft) => router.open('Import', { importId: draft.id }) });

  const isDue = status === 'saved' || (status === 'draft' && !mayAdd);
  if (!report?.unknownNames || !isDue) return null;
  const [step, action] = mayAdd ? (['load', load] as const) : (['send', send] as const);
  return (
    <Stack padded gap="xs">
      <Button
        variant="secondary"
        icon={mayAdd ? 'plus' : 'send'}
        label={t(send.isSuccess ? 'catalogue.referral.sent' : `catalogue.referral.${step}`)}
        busy={action.isPending}
        disabled={send.isSuccess}
        onPress={() => action.mutate(id)}
      />
      <Text variant="caption">{t(`catalogue.referral.${step}Hint`)}</Text>
    </Stack>
  );
}
