import type { Analysis } from '@tarazu/domain/content';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { newNoteSchema } from '@tarazu/domain/content';
import { CommodityField } from '#features/catalogue';
import { useAnalysis } from '#queries/content';
import { Editor, useEditorForm, WithSaved } from './Editor';

function NoteEditor({ saved, commodityId }: { saved?: Analysis; commodityId?: string }): ReactElement {
  const form = useEditorForm(newNoteSchema, saved, { commodityId, kind: 'fundamental' });
  return (
    <Editor form={form} saved={saved}>
      <CommodityField form={form} name="commodityId" />
    </Editor>
  );
}

export default function NoteEditorScreen({ params }: ScreenProps<'NoteEditor'>): ReactElement {
  return (
    <WithSaved query={useAnalysis(params.analysisId)}>
      {(saved) => <NoteEditor saved={saved} commodityId={params.commodityId} />}
    </WithSaved>
  );
}
