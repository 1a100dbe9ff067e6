import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { DocumentSource } from '#platform/files';

import { useStore } from '@nanostores/react';

import { BYTES_PER_MB, MAX_DOCUMENT_BYTES, MAX_DOCUMENTS_PER_TRADE } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { DOCUMENT_SOURCES, pickDocuments, PickFailure } from '#platform/files';
import { Button, Row, Section, Stack, Text, toast } from '#ui';
import { DocumentRow, UploadRow } from './DocumentRows';
import { $uploads, addUploads } from './uploads';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image', files: 'paperclip' } as const;

/** With no trade, it holds the files for the one that is being posted. */
export function DocumentsSection({ trade }: { trade?: TradeDetail }): ReactElement | null {
  const t = useT();
  const uploads = useStore($uploads).filter(({ tradeId }) => tradeId === trade?.id);
  const { documents = [], canAddDocuments = true } = trade ?? {};
  if (!canAddDocuments && documents.length + uploads.length === 0) return null;

  async function pick(source: DocumentSource): Promise<void> {
    try {
      addUploads(await pickDocuments(source, MAX_DOCUMENTS_PER_TRADE), trade);
    } catch (error) {
      toast.error(t(`trades.documents.pickFailed.${error instanceof PickFailure ? error.reason : 'failed'}`));
    }
  }

  return (
    <Section title={t('trades.documents.title')}>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {canAddDocuments && (
        <Stack padded gap="sm">
          <Row wrap>
            {DOCUMENT_SOURCES.map((source) => (
              <Button
                key={source}
                compact
                variant="secondary"
                icon={SOURCE_ICONS[source]}
                label={t(`trades.documents.sources.${source}`)}
                onPress={() => pick(source)}
              />
            ))}
          </Row>
          <Text variant="caption">
            {t('trades.documents.limits', {
              files: MAX_DOCUMENTS_PER_TRADE,
              megabytes: MAX_DOCUMENT_BYTES / BYTES_PER_MB,
            })}{' '}
            {t(trade?.deal ? 'trades.documents.seenByParties' : 'trades.documents.seenByAll')}
          </Text>
        </Stack>
      )}
    </Section>
  );
}
