import type { PostTeaser } from '@tarazu/domain/content';
import type { Language } from '@tarazu/domain/format';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { NEWS_CATEGORIES } from '@tarazu/domain/content';
import { languageName } from '@tarazu/domain/languages';
import { isStaff } from '#features';
import { LANGUAGE_OPTIONS, useLanguage, useT } from '#i18n';
import { useNews } from '#queries/content';
import { router, useUser } from '#state';
import {
  AsOf,
  Divider,
  EmptyState,
  FloatingAction,
  ListRow,
  PagedList,
  PickerButton,
  Screen,
  Section,
  Segmented,
} from '#ui';
import { TeaserRow } from './TeaserRow';

export default function NewsScreen({ params, setParams }: ScreenProps<'News'>): ReactElement {
  const t = useT();
  const user = useUser();
  const ownLanguage = useLanguage();
  const [language = ownLanguage, setLanguage] = useState<Language>();
  const category = NEWS_CATEGORIES.find((known) => known === params.category);
  const news = useNews({ category, language });

  const renderPost = (post: PostTeaser, index: number): ReactElement => (
    <>
      {post.language !== (news.data?.[index - 1]?.language ?? language) && (
        <Section title={t('content.inLanguage', { language: languageName(post.language, ownLanguage) })} />
      )}
      <TeaserRow
        teaser={post}
        topic={t(`content.categories.${post.category}`)}
        onPress={() => router.open('PostDetail', { postId: post.id })}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      actions={
        <PickerButton
          icon="languages"
          title={t('content.firstLanguage')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      }
      header={
        <Segmented
          inset
          label={t('content.category')}
          options={[undefined, ...NEWS_CATEGORIES].map((value) => ({
            value,
            label: t(value ? `content.categories.${value}` : 'common.all'),
          }))}
          value={category}
          onChange={(chosen) => setParams({ category: chosen })}
        />
      }
      floating={
        isStaff(user) && <FloatingAction label={t('content.staff.newPost')} onPress={() => router.open('PostEditor')} />
      }
    >
      <PagedList
        query={news}
        keyOf={(post) => post.id}
        renderItem={renderPost}
        header={
          <>
            {!category && (
              <ListRow
                icon="target"
                title={t('content.analyses.title')}
                subtitle={t('content.analyses.hint')}
                onPress={() => router.open('Analyses')}
              />
            )}
            <AsOf time={news.dataUpdatedAt} onRefresh={news.refetch} refreshing={news.isRefetching} />
            {!!news.data && <Divider />}
          </>
        }
        empty={
          <EmptyState
            icon="newspaper"
            title={t('content.empty.title')}
            message={t('content.empty.message')}
            action={
              category
                ? { label: t('content.empty.seeAll'), onPress: () => setParams({ category: undefined }) }
                : { label: t('content.seePrices'), onPress: () => router.open('Prices') }
            }
          />
        }
      />
    </Screen>
  );
}
