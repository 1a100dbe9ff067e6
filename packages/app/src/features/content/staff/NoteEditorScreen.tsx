import type { Analysis } from '@tarazu/domain/content';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { newNoteSchema } from '@tarazu/domain/content';
import { api } from '#api';
import { CommodityField } from '#features/catalogue';
import { useAnalysis } from '../queries';
import { Editor, useEditorForm, WithSaved } from './Editor';

function NoteEditor({
  saved,
  commodityId,
}: {
  saved: Analysis | undefined;
  commodityId: string | undefined;
}): ReactElement {
  const form = useEditorForm({
    schema: newNoteSchema,
    initial: { commodityId, ...saved, kind: 'fundamental' },
    post: (json) => api.analyses.$post({ json }),
  });
  return (
    <Editor form={form} saved={saved}>
      <CommodityField form={form} name="commodityId" />
    </Editor>
  );
}

export function NoteEditorScreen({ params }: ScreenProps<'NoteEditor'>): ReactElement {
  return (
    <WithSaved query={useAnalysis(params.analysisId)}>
      {(saved) => <NoteEditor saved={saved} commodityId={params.commodityId} />}
    </WithSaved>
  );
}
