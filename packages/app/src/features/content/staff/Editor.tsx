import type { Analysis, NewAnalysis, NewPost, Post } from '@tarazu/domain/content';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type * as z from 'zod';
import type { Query } from '#api';
import type { Form } from '#ui';
import type { WritingValues } from './WritingFields';

import { useState } from 'react';

import { useLanguage, useT } from '#i18n';
import { newId } from '#platform/ids';
import { saveWriting, togglePublished } from '#queries/content';
import { router } from '#state';
import {
  Button,
  Card,
  Notice,
  QueryView,
  Row,
  Screen,
  space,
  Stack,
  SubmitButton,
  Text,
  toast,
  useAction,
  useForm,
  useIsWide,
  useLeaveGuard,
} from '#ui';
import { Preview, WritingFields } from './WritingFields';

type Saved = Post | Analysis;

/** Waits for the server's own copy, since editing an old one from the device would undo a colleague's changes. */
export function WithSaved<Item>({
  query,
  children,
}: {
  query: Query<Item>;
  children: (saved: Item | undefined) => ReactElement;
}): ReactElement {
  const [openedAt] = useState(Date.now);
  if (!query.isEnabled || query.dataUpdatedAt >= openedAt) return children(query.data);
  return (
    <Screen>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}

/** `initial` is what is saved already, or what a new one starts with. */
export function useEditorForm<Values extends WritingValues & { id?: string }, Output extends NewPost | NewAnalysis>(
  schema: z.ZodType<Output, Values>,
  initial: NoInfer<Partial<Values>>,
): Form<Values, Output> {
  const t = useT();
  const language = useLanguage();
  const [id] = useState(newId);
  const form = useForm({
    schema,
    defaultValues: { id, language, title: '', body: '', ...initial } as DefaultValues<Values>,
    async onSubmit(values) {
      await saveWriting(values);
      toast.success(t(initial.id ? 'common.saved' : 'content.staff.published'));
      router.back();
    },
  });
  useLeaveGuard(form);
  return form;
}

function PublishingButton({ saved }: { saved: Saved }): ReactElement {
  const t = useT();
  const question = {
    title: t('content.editor.unpublishTitle'),
    message: t('dueOn' in saved ? 'content.editor.withdrawMessage' : 'content.editor.unpublishMessage'),
    confirmLabel: t('content.editor.unpublish'),
    danger: true,
  };
  const toggle = useAction({
    ...togglePublished,
    ask: saved.published ? () => question : undefined,
    success: t(saved.published ? 'content.staff.unpublished' : 'content.staff.published'),
  });

  return (
    <Button
      variant="plain"
      compact
      label={t(saved.published ? 'content.editor.unpublish' : 'content.editor.publishAgain')}
      busy={toggle.isPending}
      onPress={() => toggle.mutate(saved)}
    />
  );
}

interface EditorProps<Values extends WritingValues, Output> {
  form: Form<Values, Output>;
  saved: Saved | undefined;
  /** The fields above the language, title and text. */
  children: ReactNode;
}

export function Editor<Values extends WritingValues, Output>({
  form,
  saved,
  children,
}: EditorProps<Values, Output>): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  return (
    <Screen
      padded
      width="wide"
      title={saved && t('common.edit')}
      actions={saved && <PublishingButton saved={saved} />}
      footer={
        <SubmitButton
          form={form}
          label={t(saved ? 'common.save' : 'content.editor.publish')}
          style={isWide && { alignSelf: 'flex-start', minWidth: 200 }}
        />
      }
    >
      {saved?.published === false && (
        <Notice
          kind="warning"
          icon="eye-off"
          message={t('dueOn' in saved ? 'content.forecast.withdrawnNotice' : 'content.onlyStaffSee')}
        />
      )}
      <Row gap="xl" align="stretch">
        <Stack gap="lg" grow>
          {children}
          <WritingFields form={form} />
        </Stack>
        {isWide && (
          <Stack gap="xs" grow>
            <Text variant="label">{t('content.editor.preview')}</Text>
            <Card style={{ flexGrow: 1, padding: space.lg }}>
              <Preview form={form} />
            </Card>
          </Stack>
        )}
      </Row>
    </Screen>
  );
}
