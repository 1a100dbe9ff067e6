import type { ReactElement } from 'react';

import { DELETION_EFFECTS } from '@tarazu/domain/moderation';
import { ME_KEY } from '../../api';
import { useLanguage, useT } from '../../i18n';
import { router } from '../../state';
import { Button, confirm, Icon, Notice, Row, Screen, Stack, Text, useAction } from '../../ui';
import { TRADES_KEY } from '../market';
import { deletionApi, useDataDownload } from './api';

const STAGES = [
  { ...DELETION_EFFECTS.atOnce, icon: 'eye-off', tone: 'warning' },
  { ...DELETION_EFFECTS.erased, icon: 'trash-2', tone: 'down' },
  { ...DELETION_EFFECTS.kept, icon: 'history', tone: 'muted' },
] as const;

export function DeleteDataScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const download = useDataDownload();
  const request = useAction({
    run: () => deletionApi['deletion-requests'].$post(),
    invalidates: [ME_KEY, TRADES_KEY],
    onSuccess: () => router.backTo('Profile'),
  });

  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('profile.deletion.confirm'),
      danger: true,
    });
    if (isConfirmed) request.mutate();
  };

  return (
    <Screen
      padded
      width="narrow"
      footer={
        <Button
          variant="danger"
          icon="trash-2"
          label={t('profile.deletion.title')}
          busy={request.isPending}
          onPress={askToDelete}
        />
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
