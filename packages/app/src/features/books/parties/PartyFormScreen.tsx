import type { Party, PartyFields } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { adding, partyFieldsSchema, partyKind, partyNameKey } from '@tarazu/domain/books';
import { MAX_AMOUNT_RUPEES, moneyBetween } from '@tarazu/domain/input';
import { rule } from '@tarazu/domain/messages';
import { absPaise, signedPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { newId } from '#platform/ids';
import { router } from '#state';
import {
  Button,
  ChoiceField,
  confirm,
  NumberField,
  Screen,
  SubmitButton,
  TextField,
  useForm,
  useLeaveGuard,
} from '#ui';
import { useBooks, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { STANDING_TONES } from '../shared/words';
import { saving } from '../store/queue';
import { partiesNamed } from '../store/reading';

const WAYS = ['toGet', 'toGive'] as const;

/** People say which way a balance goes; nobody types a minus. */
const formSchema = partyFieldsSchema
  .extend({ openingBalance: moneyBetween(0, MAX_AMOUNT_RUPEES).optional(), way: z.enum(WAYS).optional() })
  .refine(({ openingBalance, way }) => !openingBalance || way, { ...rule('choice_invalid'), path: ['way'] })
  .transform(({ openingBalance = ZERO_PAISE, way, ...particulars }): PartyFields => ({
    ...particulars,
    openingBalance: signedPaise(way === 'toGive' ? -1 : 1, openingBalance),
  }));

function PartyForm(props: FormStart<PartyFields, Party>): ReactElement {
  const t = useT();
  const record = useRecord();
  const { parties } = useBooks().overview;
  // An edit names the version that the form was filled from, whatever arrives while it is open.
  const [{ record: party, fields: given, refused }] = useState(props);
  const { name, phone, village, address, gstin, openingBalance } = given;
  const [showsMore, setShowsMore] = useState(!!(address || gstin));

  const form = useForm({
    schema: formSchema,
    defaultValues: {
      name,
      phone,
      village,
      address,
      gstin,
      ...(openingBalance && {
        openingBalance: toRupees(absPaise(openingBalance)),
        way: openingBalance > 0 ? 'toGet' : 'toGive',
      }),
    },
    async onSubmit(fields) {
      const keepsName = party && partyNameKey(party.name) === partyNameKey(fields.name);
      const [namesake] = keepsName ? [] : partiesNamed(parties, fields.name);
      const question = {
        message: t('books.parties.namesakeMessage'),
        confirmLabel: t('books.parties.namesakeConfirm'),
      };
      if (
        namesake &&
        !(await confirm({ ...question, title: t('books.parties.namesakeTitle', { name: namesake.name }) }))
      )
        return;

      if (party) {
        await record(saving(partyKind, { record: party, refused }, fields), refused);
        router.back();
      } else {
        // A refused party's id may by now stand for its namesake.
        const partyId = newId();
        await record(adding(partyKind, partyId, { ...fields, namesake: !!namesake }), refused);
        router.replace('Party', { partyId });
      }
    },
  });
  useLeaveGuard(form);
  const hasBalance = !!useWatch({ control: form.control, name: 'openingBalance' });

  return (
    <Screen
      padded
      width="narrow"
      title={party && t('books.parties.edit')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('books.parties.name')}
        autoFocus={!party}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        form={form}
        name="phone"
        label={t('books.parties.phone')}
        optional
        inputMode="tel"
        autoComplete="off"
      />
      <TextField
        form={form}
        name="village"
        label={t('books.parties.village')}
        optional
        autoCapitalize="words"
        autoComplete="off"
      />
      <NumberField
        form={form}
        name="openingBalance"
        label={t('books.balance.opening')}
        hint={t('books.parties.openingHint')}
        optional
        prefix="₹"
      />
      {hasBalance && (
        <ChoiceField
          form={form}
          name="way"
          label={t('books.parties.direction')}
          options={WAYS.map((value) => ({ value, label: t(`books.balance.${value}`), hue: STANDING_TONES[value] }))}
        />
      )}
      {showsMore ? (
        <>
          <TextField
            form={form}
            name="address"
            label={t('books.parties.address')}
            optional
            multiline
            autoComplete="off"
          />
          <TextField
            form={form}
            name="gstin"
            label={t('books.parties.gstin')}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
        </>
      ) : (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('books.parties.more')}
          onPress={() => setShowsMore(true)}
        />
      )}
    </Screen>
  );
}

export default function PartyFormScreen({
  params: { partyId, changeId, name },
}: ScreenProps<'PartyForm'>): ReactElement {
  const query = useFormStart(partyKind, { id: partyId, changeId, name }, async () => ({ name }));
  return <Found query={query}>{(start) => <PartyForm {...start} />}</Found>;
}
