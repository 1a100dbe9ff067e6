import type { AnalysisKind } from '@tarazu/domain/content';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { Segmented } from '#ui';

const KINDS: AnalysisKind[] = ['forecast', 'fundamental'];

export function KindSegments(props: { value: AnalysisKind; onChange: (kind: AnalysisKind) => void }): ReactElement {
  const t = useT();
  return (
    <Segmented
      {...props}
      inset
      label={t('content.analyses.title')}
      options={KINDS.map((value) => ({ value, label: t(`content.kindLists.${value}`) }))}
    />
  );
}
