import type { ReactElement } from 'react';

import { DELETION_EFFECTS } from '@tarazu/domain/moderation';
import { errorMessage } from '#api';
import { useLanguage, useT } from '#i18n';
import { requestDeletion } from '#queries/moderation';
import { router, useUser } from '#state';
import { Button, Icon, Notice, Row, Screen, Stack, Text, useAction } from '#ui';
import { DeletionPendingNotice } from './DeletionPendingNotice';
import { useDataDownload } from './useDataDownload';

const STAGES = [
  { ...DELETION_EFFECTS.atOnce, icon: 'eye-off', tone: 'warning' },
  { ...DELETION_EFFECTS.erased, icon: 'trash-2', tone: 'down' },
  { ...DELETION_EFFECTS.kept, icon: 'history', tone: 'muted' },
] as const;

function BeforeAsking(): ReactElement {
  const t = useT();
  const language = useLanguage();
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
      {STAGES.map(({ heading, points, icon, tone }) => (
        <Stack key={icon} gap="xs">
          <Row>
            <Icon name={icon} tone={tone} />
            <Text bold role="heading" aria-level={2}>
              {heading[language]}
            </Text>
          </Row>
          {points.map((point) => (
            <Row key={point.en} align="flex-start">
              <Text tone="muted">•</Text>
              <Text tone="muted" grow>
                {point[language]}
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

export function DeleteDataScreen(): ReactElement {
  const { hiddenAt } = useUser();
  return hiddenAt ? <AfterAsking requestedAt={hiddenAt} /> : <BeforeAsking />;
}
