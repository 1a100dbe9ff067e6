import type { TradeDocument } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { Upload } from './uploads';

import { round } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { BYTES_PER_MB } from '@tarazu/domain/trades';
import { errorMessage, isRefused } from '#api';
import { useT } from '#i18n';
import { removeDocument } from '#queries/trades';
import { router } from '#state';
import { IconButton, ListRow, ProgressBar, Row, Stack, Text, useAction } from '#ui';
import { dropUpload, retryUpload } from './uploads';

function sizeOf(bytes: number): string {
  return bytes < BYTES_PER_MB ? `${Math.ceil(bytes / 1024)} KB` : `${round(bytes / BYTES_PER_MB, 1)} MB`;
}

export function DocumentRow({ document }: { document: TradeDocument }): ReactElement {
  const t = useT();
  const { tradeId, fileKey, fileName: name } = document;
  const remove = useAction({
    ask: () => ({
      title: t('trades.documents.removeQuestion'),
      message: name,
      confirmLabel: t('common.remove'),
      danger: true,
    }),
    ...removeDocument(document),
  });

  return (
    <ListRow
      icon={document.mimeType.startsWith('image/') ? 'image' : 'file-text'}
      title={name}
      subtitle={sizeOf(document.sizeBytes)}
      onPress={() => router.open('TradeDocument', { tradeId, fileKey })}
      action={
        document.removable && (
          <IconButton
            icon="trash-2"
            tone="muted"
            label={t('trades.documents.remove', { name })}
            disabled={remove.isPending}
            onPress={remove.mutate}
          />
        )
      }
    />
  );
}

function UploadState({ upload: { tradeId, file, progress, error } }: { upload: Upload }): ReactElement {
  const t = useT();
  const size = sizeOf(file.size);
  if (error) {
    return (
      <Text variant="caption" tone="down" role="alert">
        {errorMessage(error)}
      </Text>
    );
  }
  if (progress === undefined) {
    return <Text variant="caption">{t(tradeId ? 'trades.documents.waiting' : 'trades.documents.held', { size })}</Text>;
  }
  return (
    <Stack gap="xs">
      <Text variant="caption">{t('trades.documents.sending', { size, percent: Math.round(progress * 100) })}</Text>
      <ProgressBar label={file.name} value={progress} />
    </Stack>
  );
}

export function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const t = useT();
  const { id, file, error } = upload;
  const mayRetry = !!error && !isRefused(error) && !(error instanceof Refusal);
  return (
    <ListRow
      icon={error ? 'circle-alert' : 'cloud-upload'}
      title={file.name}
      subtitle={<UploadState upload={upload} />}
      action={
        <Row gap="none">
          {mayRetry && (
            <IconButton icon="refresh-cw" tone="accent" label={t('common.retry')} onPress={() => retryUpload(id)} />
          )}
          <IconButton
            icon="x"
            tone="muted"
            label={t('trades.documents.remove', { name: file.name })}
            onPress={() => dropUpload(id)}
          />
        </Row>
      }
    />
  );
}
