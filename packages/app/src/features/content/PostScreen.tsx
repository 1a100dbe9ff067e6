import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useT } from '#i18n';
import { usePost } from '#queries/content';
import { router } from '#state';
import { Divider, Notice, QueryView, Screen } from '#ui';
import { Article, ArticleActions } from './Article';

export default function PostScreen({ params: { postId } }: ScreenProps<'PostDetail'>): ReactElement {
  const t = useT();
  const query = usePost(postId);
  return (
    <Screen
      padded
      onRefresh={query.refetch}
      actions={
        query.data && (
          <ArticleActions
            writing={query.data}
            path={`news/${postId}`}
            onEdit={() => router.open('PostEditor', { postId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(post) => (
          <Article writing={post} topic={t(`content.categories.${post.category}`)}>
            {post.published ? (
              <Divider />
            ) : (
              <Notice kind="warning" icon="eye-off" message={t('content.onlyStaffSee')} />
            )}
          </Article>
        )}
      </QueryView>
    </Screen>
  );
}
