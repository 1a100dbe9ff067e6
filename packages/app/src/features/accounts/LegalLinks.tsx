import type { LegalDocument } from '@tarazu/domain/accounts';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { LEGAL_DOCUMENTS } from '@tarazu/domain/accounts';
import { useT } from '#i18n';
import { Chip, Row } from '#ui';
import { LegalSheet } from './LegalSheet';

/** Opens the texts over the form that asks to accept them, so nothing typed is lost. */
export function LegalLinks(): ReactElement {
  const t = useT();
  const [shown, setShown] = useState<LegalDocument>();
  return (
    <Row wrap>
      {LEGAL_DOCUMENTS.map((document) => (
        <Chip
          key={document}
          icon="file-text"
          label={t(`profile.legal.${document}`)}
          onPress={() => setShown(document)}
        />
      ))}
      {shown && <LegalSheet document={shown} onClose={() => setShown(undefined)} />}
    </Row>
  );
}
