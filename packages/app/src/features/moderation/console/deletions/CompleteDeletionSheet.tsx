import type { DeletionRequest } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { completeDeletion, useAccount } from '#queries/moderation';
import { Button, Notice, QueryView, Row, Sheet, Skeleton, Text, useAction } from '#ui';

/** The button waits for the user's record, so that the admin sees what else the deletion would end. */
export function CompleteDeletionSheet({
  request,
  onClose,
}: {
  request: DeletionRequest;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const account = useAccount(request.userId);
  const complete = useAction({
    ...completeDeletion,
    success: t('moderation.console.deletions.done'),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t('moderation.console.deletions.completeQuestion', { name: request.name ?? request.contact ?? '' })}
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            grow
            variant="danger"
            label={t('moderation.console.deletions.complete')}
            disabled={!account.data}
            busy={complete.isPending}
            onPress={() => complete.mutate(request.id)}
          />
        </Row>
      }
    >
      <Text tone="muted">{t('moderation.console.deletions.completeMessage')}</Text>
      <QueryView query={account} skeleton={<Skeleton />}>
        {({ undeliveredDeals, openReports }) => (
          <>
            {undeliveredDeals > 0 && (
              <Notice
                kind="warning"
                message={t('moderation.console.deletions.undelivered', { count: undeliveredDeals })}
              />
            )}
            {openReports > 0 && (
              <Notice kind="warning" message={t('moderation.console.deletions.openReports', { count: openReports })} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
