import type { ReactElement } from 'react';

import { useEffect, useRef, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { errorMessage } from '#api';
import { useT } from '#i18n';
import { pickDataFile } from '#platform/files';
import { uploadImport } from '#queries/imports';
import { router } from '#state';
import { Button, Notice, ProgressBar, Row, Stack, Text, useIsWide } from '#ui';

export function UploadCard(): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const [sent, setSent] = useState<{ name: string; share: number }>();
  const sending = useRef<AbortController>(undefined);
  useEffect(() => () => sending.current?.abort(), []);

  const { mutate, reset, error, isPending } = useMutation({
    async mutationFn() {
      setSent(undefined);
      const file = await pickDataFile();
      if (!file) return;
      const onProgress = (share: number): void => setSent({ name: file.name, share });
      onProgress(0);
      if (file.size > MAX_IMPORT_BYTES) throw new Refusal('too_large', 'import_too_large');
      sending.current = new AbortController();
      router.open('Import', { importId: await uploadImport({ file, onProgress, signal: sending.current.signal }) });
    },
  });

  const cancel = (): void => {
    reset();
    sending.current?.abort();
  };

  if (isPending && sent) {
    const step = t(sent.share < 1 ? 'imports.upload.sending' : 'imports.upload.reading', { name: sent.name });
    return (
      <Stack padded gap="sm">
        <Row>
          <Text grow numberOfLines={2}>
            {step}
          </Text>
          <Button variant="plain" compact label={t('common.cancel')} onPress={cancel} />
        </Row>
        <ProgressBar label={step} value={sent.share} />
      </Stack>
    );
  }

  return (
    <Stack padded>
      <Text tone="muted">{t('imports.upload.hint', { megabytes: MAX_IMPORT_MEGABYTES })}</Text>
      {error && <Notice kind="error" title={sent?.name} message={errorMessage(error)} />}
      <Row>
        <Button icon="upload" label={t('imports.upload.choose')} grow={!isWide} onPress={() => mutate()} />
        <Button
          variant="secondary"
          label={t('imports.paste.title')}
          grow={!isWide}
          onPress={() => router.open('PasteRates')}
        />
      </Row>
    </Stack>
  );
}
