import type { Letterhead } from '@tarazu/domain/books';
import type { ComponentProps, ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useMemo, useState } from 'react';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { letterheadKind, letterheadSchema, SETTING_ID } from '@tarazu/domain/books';
import { qrOutline, upiLink } from '@tarazu/domain/papers';
import { useT, useWords } from '#i18n';
import { router } from '#state';
import { Notice, Row, Screen, SubmitButton, Text, TextField, toast, useDebounced, useForm, useLeaveGuard } from '#ui';
import { useBooks, useFormStart, useRecord } from '../hooks';
import { useCurrentBook } from '../members/choice';
import { Found } from '../shared/Found';
import { FactRows } from '../shared/Lines';
import { saving } from '../store/queue';
import { useFirm, useLetterhead } from './useFirm';
import { letterheadView } from './views';

const CODE_SIDE = 148;

/** Black on white in either theme, as scanners expect. */
function UpiCode({ upiId }: { upiId: string }): ReactElement {
  const t = useT();
  const { firmName } = useFirm();
  const { path, side } = useMemo(() => qrOutline(upiLink(upiId, firmName)), [upiId, firmName]);
  return (
    <Row>
      <View role="img" aria-label={t('papers.letterhead.upiCode', { id: upiId })} style={{ backgroundColor: '#fff' }}>
        <Svg width={CODE_SIDE} height={CODE_SIDE} viewBox={`0 0 ${side} ${side}`}>
          <Path d={path} fill="#000" />
        </Svg>
      </View>
      <Text grow variant="label" tone="muted">
        {t('papers.letterhead.upiCheck')}
      </Text>
    </Row>
  );
}

type FieldExtras = Omit<ComponentProps<typeof TextField>, 'form' | 'name' | 'label'>;

function LetterheadForm(props: FormStart<Letterhead, Letterhead>): ReactElement {
  const t = useT();
  const record = useRecord();
  const book = useCurrentBook();
  const [start] = useState(props);
  const form = useForm({
    schema: letterheadSchema,
    defaultValues: pick(start.fields, letterheadSchema.keyof().options),
    async onSubmit(fields) {
      await record(saving(letterheadKind, start, fields, SETTING_ID), start.refused);
      toast.success(t('papers.letterhead.saved'));
      router.back();
    },
  });
  useLeaveGuard(form);
  const typedUpiId = useDebounced(useWatch({ control: form.control, name: 'upiId' }));
  const upiId = letterheadSchema.shape.upiId.safeParse(typedUpiId).data;

  const field = (name: keyof Letterhead, extras?: FieldExtras): ReactElement => (
    <TextField
      form={form}
      name={name}
      label={t(`papers.letterhead.fields.${name}`)}
      autoComplete="off"
      autoCorrect={false}
      {...extras}
    />
  );

  return (
    <Screen padded width="narrow" footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Text tone="muted">{t('papers.letterhead.intro')}</Text>
      {field('firmName', { placeholder: book.name, autoCapitalize: 'words' })}
      {field('address', { multiline: true })}
      {field('phone', { inputMode: 'tel' })}
      {field('licenceNumber', { autoCapitalize: 'characters' })}
      {field('gstNumber', { autoCapitalize: 'characters' })}
      {field('footnote', { multiline: true, hint: t('papers.letterhead.footnoteHint') })}
      <Text variant="heading">{t('papers.letterhead.payment')}</Text>
      {field('upiId', { inputMode: 'email', autoCapitalize: 'none', hint: t('papers.letterhead.upiHint') })}
      {!!upiId && <UpiCode upiId={upiId} />}
      {field('bankName', { autoCapitalize: 'words' })}
      {field('bankAccount', { inputMode: 'numeric' })}
      {field('ifsc', { autoCapitalize: 'characters' })}
    </Screen>
  );
}

export default function LetterheadScreen({ params: { changeId } }: ScreenProps<'Letterhead'>): ReactElement {
  const words = useWords();
  const { role, overview } = useBooks();
  const firm = useFirm();
  const query = useFormStart(letterheadKind, { id: useLetterhead()?.id, changeId });

  if (role === 'owner')
    return <Found query={query}>{(start) => <LetterheadForm key={start.record?.id} {...start} />}</Found>;
  return (
    <Screen width="narrow">
      <Notice inset icon="lock" message={words.t('papers.letterhead.ownerOnly')} />
      <FactRows facts={letterheadView.facts(words, overview, firm)} />
    </Screen>
  );
}
