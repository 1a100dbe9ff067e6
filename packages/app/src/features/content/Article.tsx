import type { Teaser } from '@tarazu/domain/content';
import type { ReactElement, ReactNode } from 'react';

import { compact } from 'es-toolkit';

import { isStaff } from '#features';
import { joinFacts, useFormat, useT } from '#i18n';
import { serverUrl } from '#platform/settings';
import { useUser } from '#state';
import { IconButton, Stack, Text, useShareText } from '#ui';
import { Markdown } from '#ui/markdown';

interface ArticleProps {
  writing: Teaser & { body: string };
  topic: string;
  /** Goes between the title and the body. */
  children?: ReactNode;
}

export function Article({
  writing: { title, body, publishedAt, editedAt },
  topic,
  children,
}: ArticleProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Stack gap="xs">
        <Text variant="caption" tone="accent" bold>
          {topic}
        </Text>
        {!!title && (
          <Text variant="title" role="heading" aria-level={2} selectable>
            {title}
          </Text>
        )}
        <Text variant="caption">
          {joinFacts(format.moment(publishedAt), editedAt && t('content.edited', { time: format.moment(editedAt) }))}
        </Text>
      </Stack>
      {children}
      <Markdown text={body} />
    </>
  );
}

interface ArticleActionsProps {
  writing: Teaser;
  /** Its address under /app. */
  path: string;
  /** Offered to staff. */
  onEdit?: () => void;
}

export function ArticleActions({ writing, path, onEdit }: ArticleActionsProps): ReactElement {
  const t = useT();
  const user = useUser();
  const share = useShareText();
  const sharedText = compact([writing.title, writing.summary, `${serverUrl}/app/${path}`]).join('\n\n');
  return (
    <>
      {onEdit && isStaff(user) && <IconButton icon="pencil" label={t('common.edit')} onPress={onEdit} />}
      {writing.published && (
        <IconButton icon="share-2" label={t('common.share')} onPress={() => share.mutate(sharedText)} />
      )}
    </>
  );
}
