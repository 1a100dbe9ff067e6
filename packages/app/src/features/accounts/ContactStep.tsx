import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { contactInputSchema } from '@tarazu/domain/accounts';
import { useT } from '#i18n';
import { passkeys } from '#platform/passkeys';
import { requestCode, useCodeChannels } from '#queries/accounts';
import { $hasUsedPasskey, signInWithPasskey } from '#queries/passkeys';
import { $endedBecause, $endedBy } from '#state';
import {
  Button,
  Divider,
  Logo,
  Notice,
  Row,
  Screen,
  space,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useForm,
  useIsWide,
} from '#ui';
import { LanguageButtons } from './LanguageButtons';
import { PasskeyButton } from './PasskeyButton';

/** Until the server has said, the form takes either kind of contact. */
function useChannels(): 'both' | 'mail' | 'sms' | 'neither' {
  const { data } = useCodeChannels();
  if (!data || (data.mail && data.sms)) return 'both';
  if (data.mail) return 'mail';
  return data.sms ? 'sms' : 'neither';
}

interface ContactStepProps {
  initialContact: string;
  onCodeSent: (contact: string) => void;
}

export function ContactStep({ initialContact, onCodeSent }: ContactStepProps): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const channels = useChannels();
  const wasSignedOut = useStore($endedBy) === 'server';
  const endedBecause = useStore($endedBecause);
  const leadsWithPasskey = useStore($hasUsedPasskey) && passkeys.isSupported();
  const form = useForm({
    schema: contactInputSchema,
    defaultValues: { contact: initialContact },
    onSubmit: ({ contact }) => requestCode(contact).then(() => onCodeSent(contact)),
  });

  return (
    <Screen padded width="narrow" bare actions={<LanguageButtons />}>
      <Stack gap="sm" style={{ paddingTop: isWide ? 3 * space.xxl : 0, paddingBottom: space.sm }}>
        <Row gap="md">
          <Logo size={48} />
          <Text variant="display" role="heading" aria-level={1}>
            {t('app.name')}
          </Text>
        </Row>
        <Text tone="muted">{t('accounts.tagline')}</Text>
      </Stack>
      {wasSignedOut && <Notice kind="warning" message={endedBecause ?? t('accounts.sessionEnded')} />}
      <TextField
        form={form}
        name="contact"
        label={t(`accounts.contactLabels.${channels === 'neither' ? 'both' : channels}`)}
        hint={t(`accounts.contactHints.${channels}`)}
        inputMode={channels === 'sms' ? 'tel' : 'email'}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Stack gap="xs">
        <SubmitButton form={form} label={t('accounts.sendCode')} variant={leadsWithPasskey ? 'secondary' : 'primary'} />
        {/* For a code from `tarazu admin`, or one that arrived after the phone had closed the app. */}
        <Button
          variant="plain"
          compact
          label={t('accounts.haveCode')}
          onPress={form.handleSubmit(({ contact }) => onCodeSent(contact))}
        />
      </Stack>
      {passkeys.isSupported() && (
        <>
          <Divider />
          <PasskeyButton
            label={t('accounts.usePasskey')}
            variant={leadsWithPasskey ? 'primary' : 'secondary'}
            run={signInWithPasskey}
          />
        </>
      )}
    </Screen>
  );
}
