import type { ReactElement } from 'react';

import { DELETION_DAYS, DELETION_EFFECTS } from '@tarazu/domain/moderation';
import { errorMessage } from '#api';
import { useT } from '#i18n';
import { requestDeletion } from '#queries/moderation';
import { router, useUser } from '#state';
import { Button, Icon, Notice, Row, Screen, Stack, Text, useAction } from '#ui';
import { DeletionPendingNotice } from './DeletionPendingNotice';
import { useDataDownload } from './useDataDownload';

const STAGE_ICONS = {
  atOnce: { name: 'eye-off', tone: 'warning' },
  erased: { name: 'trash-2', tone: 'down' },
  kept: { name: 'history', tone: 'muted' },
} as const;

function BeforeAsking(): ReactElement {
  const t = useT();
  const download = useDataDownload();
  // A refusal says what to do first, which takes longer to read than a toast stays, so it shows in the footer.
  const request = useAction({
    ask: () => ({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('profile.deletion.confirm'),
      danger: true,
    }),
    ...requestDeletion,
    showsOwnFailure: true,
  });

  return (
    <Screen
      padded
      width="narrow"
      footer={
        <>
          {request.error && <Notice kind="error" message={errorMessage(request.error)} />}
          <Button
            variant="danger"
            icon="trash-2"
            label={t('profile.deletion.title')}
            busy={request.isPending}
            onPress={request.mutate}
          />
        </>
      }
    >
      <Notice
        icon="download"
        message={t('profile.deletion.keepACopy')}
        action={{ label: t('profile.download'), busy: download.isPending, onPress: download.mutate }}
      />
      {DELETION_EFFECTS.map(({ stage, effects }) => (
        <Stack key={stage} gap="xs">
          <Row>
            <Icon {...STAGE_ICONS[stage]} />
            <Text bold role="heading" aria-level={2}>
              {t(`deletion.stages.${stage}`, { days: DELETION_DAYS })}
            </Text>
          </Row>
          {effects.map((effect) => (
            <Row key={effect} align="flex-start">
              <Text tone="muted">•</Text>
              <Text tone="muted" grow>
                {t(`deletion.effects.${effect}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Screen>
  );
}

function AfterAsking({ requestedAt }: { requestedAt: string }): ReactElement {
  const t = useT();
  const download = useDataDownload();
  return (
    <Screen width="narrow">
      <DeletionPendingNotice requestedAt={requestedAt} />
      <Stack padded>
        <Button icon="download" label={t('profile.download')} busy={download.isPending} onPress={download.mutate} />
        <Button
          variant="secondary"
          icon="book-open"
          label={t('profile.deletion.openBooks')}
          onPress={() => router.open('Books')}
        />
      </Stack>
    </Screen>
  );
}

export default function DeleteDataScreen(): ReactElement {
  const { hiddenAt } = useUser();
  return hiddenAt ? <AfterAsking requestedAt={hiddenAt} /> : <BeforeAsking />;
}
