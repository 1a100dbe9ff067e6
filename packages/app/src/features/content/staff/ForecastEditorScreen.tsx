import type { Forecast } from '@tarazu/domain/content';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { newForecastSchema } from '@tarazu/domain/content';
import { useCommodityName } from '#features/catalogue';
import { useT } from '#i18n';
import { useAnalysis } from '#queries/content';
import { Notice } from '#ui';
import { ForecastCard } from '../forecasts/ForecastCard';
import { CallFields } from './CallFields';
import { Editor, useEditorForm, WithSaved } from './Editor';

function ForecastEditor({ saved, commodityId }: { saved?: Forecast; commodityId?: string }): ReactElement {
  const t = useT();
  const commodityName = useCommodityName();
  const form = useEditorForm(newForecastSchema, saved, { kind: 'forecast', commodityId, horizonDays: 7 });
  // If the figures lock while they are being changed, the fields stay, so that they can be put back.
  const [wasLocked] = useState(saved?.callLocked);
  return (
    <Editor form={form} saved={saved}>
      {saved && wasLocked ? (
        <>
          <ForecastCard forecast={saved} topic={commodityName(saved.commodityId)} />
          <Notice icon="lock" message={t('content.editor.locked')} />
        </>
      ) : (
        <CallFields form={form} />
      )}
    </Editor>
  );
}

export default function ForecastEditorScreen({ params }: ScreenProps<'ForecastEditor'>): ReactElement {
  return (
    <WithSaved query={useAnalysis(params.analysisId)}>
      {(saved) => (
        <ForecastEditor saved={saved?.kind === 'forecast' ? saved : undefined} commodityId={params.commodityId} />
      )}
    </WithSaved>
  );
}
