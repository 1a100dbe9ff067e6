import type { Report, ReportRemedy } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { intersection, xor } from 'es-toolkit';

import { useT } from '#i18n';
import { decideReport } from '#queries/moderation';
import { router } from '#state';
import { Button, Checkbox, confirm, Row, Sheet, Text, useAction } from '#ui';

export function DecisionButtons({ report: { id, possibleRemedies } }: { report: Report }): ReactElement {
  const t = useT();
  const [isUpholding, setUpholding] = useState(false);
  const [ticked, setTicked] = useState<ReportRemedy[]>([]);
  const remedies = intersection(possibleRemedies, ticked);
  const decide = useAction({
    ...decideReport,
    success: t('common.saved'),
    onSuccess() {
      setUpholding(false);
      router.backTo('Reports');
    },
  });

  const askToDismiss = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('moderation.console.reports.dismissQuestion'),
      message: t('moderation.console.reports.reporterIsTold'),
      confirmLabel: t('moderation.console.reports.dismiss'),
    });
    if (isConfirmed) decide.mutate({ id, status: 'dismissed' });
  };

  return (
    <Row>
      <Button
        grow
        variant="secondary"
        label={t('moderation.console.reports.dismiss')}
        busy={decide.isPending && !isUpholding}
        onPress={askToDismiss}
      />
      <Button grow label={t('moderation.console.reports.uphold')} onPress={() => setUpholding(true)} />
      <Sheet
        visible={isUpholding}
        title={t('moderation.console.reports.decision')}
        onClose={() => setUpholding(false)}
        footer={
          <Button
            variant={remedies.length > 0 ? 'danger' : 'secondary'}
            label={t(
              remedies.length > 0 ? 'moderation.console.reports.upholdAndAct' : 'moderation.console.reports.upholdOnly',
            )}
            busy={decide.isPending}
            onPress={() => decide.mutate({ id, status: 'upheld', remedies })}
          />
        }
      >
        {possibleRemedies.map((remedy) => (
          <Checkbox
            key={remedy}
            label={t(`moderation.console.reports.remedies.${remedy}.label`)}
            hint={t(`moderation.console.reports.remedies.${remedy}.hint`)}
            value={ticked.includes(remedy)}
            onChange={() => setTicked(xor(ticked, [remedy]))}
          />
        ))}
        <Text variant="caption">{t('moderation.console.reports.reporterIsTold')}</Text>
      </Sheet>
    </Row>
  );
}
