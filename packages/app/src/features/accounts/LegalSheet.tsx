import type { LegalDocument } from '@tarazu/domain/accounts';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { useLegal } from '#queries/accounts';
import { Notice, QueryView, Sheet } from '#ui';
import { Markdown } from '#ui/markdown';

export function LegalSheet({ document, onClose }: { document: LegalDocument; onClose: () => void }): ReactElement {
  const t = useT();
  const query = useLegal();
  return (
    <Sheet title={t(`profile.legal.${document}`)} onClose={onClose}>
      <QueryView query={query}>
        {(legal) => (
          <>
            <Markdown text={legal[document]} />
            {!!legal.grievanceContact && (
              <Notice icon="mail" title={t('profile.grievances')} message={legal.grievanceContact} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
