import type { PostTeaser } from '@tarazu/domain/content';
import type { Language } from '@tarazu/domain/format';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../feature';

import { useState } from 'react';

import { NEWS_CATEGORIES } from '@tarazu/domain/content';
import { LANGUAGES } from '@tarazu/domain/format';
import { useLanguage, useT } from '../../i18n';
import { router, useUser } from '../../state';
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
} from '../../ui';
import { isStaff } from '../feature';
import { useNews } from './queries';
import { TeaserRow } from './TeaserRow';

export function NewsScreen({ params, setParams }: ScreenProps<'News'>): ReactElement {
  const t = useT();
  const user = useUser();
  const ownLanguage = useLanguage();
  const [language = ownLanguage, setLanguage] = useState<Language>();
  const category = NEWS_CATEGORIES.find((known) => known === params.category);
  const news = useNews({ category, language });

  const renderPost = (post: PostTeaser, index: number): ReactElement => (
    <>
      {post.language !== (news.data?.[index - 1]?.language ?? language) && (
        <Section title={t(`news.inLanguage.${post.language}`)} />
      )}
      <TeaserRow
        teaser={post}
        topic={t(`news.categories.${post.category}`)}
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
          title={t('news.firstLanguage')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      }
      header={
        <Segmented
          inset
          label={t('news.category')}
          options={[undefined, ...NEWS_CATEGORIES].map((value) => ({
            value,
            label: t(value ? `news.categories.${value}` : 'common.all'),
          }))}
          value={category}
          onChange={(chosen) => setParams({ category: chosen })}
        />
      }
      floating={
        isStaff(user) && <FloatingAction label={t('news.staff.newPost')} onPress={() => router.open('PostEditor')} />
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
                title={t('news.analyses.title')}
                subtitle={t('news.analyses.hint')}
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
            title={t('news.empty.title')}
            message={t('news.empty.message')}
            action={
              category
                ? { label: t('news.empty.seeAll'), onPress: () => setParams({ category: undefined }) }
                : { label: t('news.seePrices'), onPress: () => router.open('Prices') }
            }
          />
        }
      />
    </Screen>
  );
}
