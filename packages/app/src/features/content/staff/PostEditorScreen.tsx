import type { Post } from '@tarazu/domain/content';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { newPostSchema, NEWS_CATEGORIES } from '@tarazu/domain/content';
import { useT } from '#i18n';
import { usePost } from '#queries/content';
import { ChoiceField } from '#ui';
import { Editor, useEditorForm, WithSaved } from './Editor';

function PostEditor({ saved }: { saved: Post | undefined }): ReactElement {
  const t = useT();
  const form = useEditorForm(newPostSchema, saved, { category: 'updates' });
  return (
    <Editor form={form} saved={saved}>
      <ChoiceField
        form={form}
        name="category"
        label={t('content.category')}
        options={NEWS_CATEGORIES.map((value) => ({ value, label: t(`content.categories.${value}`) }))}
      />
    </Editor>
  );
}

export default function PostEditorScreen({ params }: ScreenProps<'PostEditor'>): ReactElement {
  return <WithSaved query={usePost(params.postId)}>{(saved) => <PostEditor saved={saved} />}</WithSaved>;
}
