import type { Analysis, NewAnalysis, NewPost, Post } from '@tarazu/domain/content';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type * as z from 'zod';
import type { Query } from '#api';
import type { Form } from '#ui';
import type { WritingValues } from './WritingFields';

import { useRef, useState } from 'react';

import { newAnalysisSchema } from '@tarazu/domain/content';
import { perform } from '#api';
import { useLanguage, useT } from '#i18n';
import { newId } from '#platform/ids';
import { saveWriting, togglePublished } from '#queries/content';
import { router } from '#state';
import {
  Button,
  Card,
  confirm,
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
import { Markdown } from '#ui/markdown';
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

type EditorForm<Values extends WritingValues, Output> = Form<Values, Output> & {
  /** Saves what is typed, and then shows it to readers again. */
  republish(): Promise<void>;
  isOvertaken: boolean;
};

/** `initial` is what a new one starts with. */
export function useEditorForm<Values extends WritingValues & { id?: string }, Output extends NewPost | NewAnalysis>(
  schema: z.ZodType<Output, Values>,
  saved: Saved | undefined,
  initial: NoInfer<Partial<Values>>,
): EditorForm<Values, Output> {
  const t = useT();
  const language = useLanguage();
  const [id] = useState(newId);
  const [opened] = useState(saved);
  const isRepublishing = useRef(false);
  const isOvertaken = saved?.editedAt !== opened?.editedAt;
  const replacing = {
    title: t('content.editor.replaceTitle'),
    message: t('content.editor.replaceMessage'),
    confirmLabel: t('content.editor.replace'),
    danger: true,
  };
  const form = useForm({
    schema,
    defaultValues: { id, language, title: '', body: '', ...initial, ...saved } as DefaultValues<Values>,
    async onSubmit(values) {
      if (isOvertaken && !(await confirm(replacing))) return;
      const writing: NewPost | NewAnalysis = { ...values, seenEditedAt: saved?.editedAt };
      await saveWriting('kind' in writing ? newAnalysisSchema.encode(writing) : writing);
      if (saved && isRepublishing.current) await perform(togglePublished, saved);
      toast.success(t(saved && !isRepublishing.current ? 'common.saved' : 'content.staff.published'));
      router.back();
    },
  });
  useLeaveGuard(form);

  async function republish(): Promise<void> {
    isRepublishing.current = true;
    await form.submit();
    isRepublishing.current = false;
  }
  return Object.assign(form, { republish, isOvertaken: isOvertaken && !form.formState.isSubmitting });
}

function PublishingButton({ saved, onRepublish }: { saved: Saved; onRepublish: () => unknown }): ReactElement {
  const t = useT();
  const question = {
    title: t('content.editor.unpublishTitle'),
    message: t('dueOn' in saved ? 'content.editor.withdrawMessage' : 'content.editor.unpublishMessage'),
    confirmLabel: t('content.editor.unpublish'),
    danger: true,
  };
  const unpublish = useAction({ ...togglePublished, ask: () => question, success: t('content.staff.unpublished') });

  return (
    <Button
      variant="plain"
      compact
      label={t(saved.published ? 'content.editor.unpublish' : 'content.editor.publishAgain')}
      busy={unpublish.isPending}
      onPress={saved.published ? () => unpublish.mutate(saved) : onRepublish}
    />
  );
}

interface EditorProps<Values extends WritingValues, Output> {
  form: EditorForm<Values, Output>;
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
      actions={saved && <PublishingButton saved={saved} onRepublish={form.republish} />}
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
      {saved && form.isOvertaken && (
        <Card>
          <Notice kind="warning" message={t('content.editor.overtaken')} />
          <Text variant="heading">{saved.title}</Text>
          <Markdown text={saved.body} />
        </Card>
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
