import type { Language } from '@tarazu/domain/format';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { Form } from '#ui';

import { useDeferredValue, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { LANGUAGE_OPTIONS, useT } from '#i18n';
import { Button, ChoiceField, Sheet, Stack, Text, TextField, useIsWide } from '#ui';
import { Markdown } from '#ui/markdown';

export interface WritingValues {
  language?: Language;
  title: string;
  body: string;
}

interface WritingProps<Values extends WritingValues, Output> {
  form: Form<Values, Output>;
}

/** The text as readers will see it. It is drawn after the keystroke, so a long post does not slow the typing. */
export function Preview<Values extends WritingValues, Output>({ form }: WritingProps<Values, Output>): ReactElement {
  const t = useT();
  const { title, body } = useDeferredValue(useWatch({ control: form.control })) as WritingValues;
  return (
    <Stack role="region" aria-label={t('content.editor.preview')}>
      {!!title && <Text variant="title">{title}</Text>}
      {body ? <Markdown text={body} /> : <Text tone="muted">{t('content.editor.previewEmpty')}</Text>}
    </Stack>
  );
}

export function WritingFields<Values extends WritingValues, Output>({
  form,
}: WritingProps<Values, Output>): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const [isPreviewing, setPreviewing] = useState(false);
  const field = (name: keyof WritingValues): WritingProps<Values, Output> & { name: Path<Values>; label: string } => ({
    form,
    name: name as Path<Values>,
    label: t(`content.editor.${name}`),
  });
  return (
    <>
      <ChoiceField {...field('language')} options={LANGUAGE_OPTIONS} />
      <TextField {...field('title')} />
      <TextField
        {...field('body')}
        hint={t('content.editor.bodyHint')}
        multiline
        style={isWide ? styles.wideBody : styles.body}
      />
      {!isWide && (
        <Button
          variant="secondary"
          icon="eye"
          label={t('content.editor.preview')}
          onPress={() => setPreviewing(true)}
        />
      )}
      <Sheet visible={isPreviewing} title={t('content.editor.preview')} onClose={() => setPreviewing(false)}>
        <Preview form={form} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 }, wideBody: { minHeight: 300 } });
