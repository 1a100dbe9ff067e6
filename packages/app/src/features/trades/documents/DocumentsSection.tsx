import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { DocumentSource } from '#platform/files';

import { useStore } from '@nanostores/react';

import { BYTES_PER_MB, MAX_DOCUMENT_BYTES, MAX_DOCUMENTS_PER_TRADE, MAX_SLIPS_PER_TRUCK } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { DOCUMENT_SOURCES, pickDocuments, PickFailure } from '#platform/files';
import { Button, Row, Section, Stack, Text, toast } from '#ui';
import { DocumentRow, UploadRow } from './DocumentRows';
import { $uploads, addUploads, documentsOf, uploadsAt } from './uploads';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image', files: 'paperclip' } as const;

interface DocumentsSectionProps {
  trade?: TradeDetail;
  /** Makes it that truck's slips. */
  truckId?: string;
  /** In place of a trade: names the form in which one is being posted. */
  heldFor?: string;
}

export function DocumentsSection({ trade, truckId, heldFor }: DocumentsSectionProps): ReactElement | null {
  const t = useT();
  const place = { tradeId: trade?.id, truckId, heldFor };
  const uploads = uploadsAt(useStore($uploads), place);
  const documents = documentsOf(trade, truckId);
  const canAddDocuments = trade?.canAddDocuments ?? true;
  const limit = truckId ? MAX_SLIPS_PER_TRUCK : MAX_DOCUMENTS_PER_TRADE;
  if (!canAddDocuments && documents.length + uploads.length === 0) return null;

  async function pick(source: DocumentSource): Promise<void> {
    try {
      addUploads(await pickDocuments(source, limit), place, documents.length);
    } catch (error) {
      toast.error(t(`trades.documents.pickFailed.${error instanceof PickFailure ? error.reason : 'failed'}`));
    }
  }

  return (
    <Section title={t(truckId ? 'deals.trucks.slips' : 'trades.documents.title')}>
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
              files: limit,
              megabytes: MAX_DOCUMENT_BYTES / BYTES_PER_MB,
            })}{' '}
            {t(trade?.deal ? 'trades.documents.seenByParties' : 'trades.documents.seenByAll')}
          </Text>
        </Stack>
      )}
    </Section>
  );
}
