import type { ImportReport, PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { startStep } from '#queries/imports';
import { router } from '#state';
import { Button, ProgressBar, Row, Text, useAction } from '#ui';
import { counted } from '../wording';

interface ReviewFooterProps {
  record: PriceImportDetail;
  report: ImportReport;
  /** The counts are about to change. */
  isStale: boolean;
}

export function ReviewFooter({ record: { id, status, progress }, report, isStale }: ReviewFooterProps): ReactElement {
  const t = useT();
  const save = useAction({ run: () => startStep(id, 'save') });
  const undo = useAction({
    ask: () => ({
      title: t('imports.undo.title'),
      message: t('imports.undo.message'),
      confirmLabel: t('imports.undo.action'),
      danger: true,
    }),
    run: () => startStep(id, 'undo'),
  });

  switch (status) {
    case 'draft':
    case 'interrupted':
      return (
        <Button
          label={t('imports.save', counted(report.saved))}
          disabled={report.saved + report.held === 0}
          busy={save.isPending || isStale}
          onPress={save.mutate}
        />
      );
    case 'queued':
    case 'saving':
      return (
        <>
          <Row justify="space-between">
            <Text variant="label">{t('imports.saving')}</Text>
            <Text variant="label">{Math.floor(progress * 100)}%</Text>
          </Row>
          <ProgressBar label={t('imports.status.saving')} value={progress} />
        </>
      );
    default:
      return (
        <Row>
          {status !== 'undone' && (
            <Button
              grow
              variant="secondary"
              icon="undo-2"
              label={t('imports.undo.action')}
              busy={undo.isPending || status === 'undoing'}
              onPress={undo.mutate}
            />
          )}
          <Button grow label={t('common.done')} onPress={() => router.backTo('Imports')} />
        </Row>
      );
  }
}
