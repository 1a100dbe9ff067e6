import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { CODE_LENGTH, CODE_MINUTES, codeProofSchema, formatContact } from '@tarazu/domain/accounts';
import { useT } from '#i18n';
import { requestCode, verifyCode } from '#queries/accounts';
import { startSession } from '#state';
import { Button, Field, Input, Screen, SubmitButton, Text, useAction, useField, useForm } from '#ui';

const RESEND_WAIT_SECONDS = 30;

/** Counts by the clock, since timers stop while the user is away reading the message. */
function useSecondsSince(start: number): number {
  const [now, setNow] = useState(start);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.round((now - start) / 1000));
}

function ResendButton({ contact, onSent }: { contact: string; onSent: () => void }): ReactElement {
  const t = useT();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = RESEND_WAIT_SECONDS - useSecondsSince(sentAt);
  const resend = useAction({
    run: () => requestCode(contact),
    success: t('accounts.resent'),
    onSuccess() {
      setSentAt(Date.now());
      onSent();
    },
  });
  if (seconds > 0)
    return (
      <Text variant="caption" align="center">
        {t('accounts.resendIn', { seconds })}
      </Text>
    );
  return <Button variant="plain" label={t('accounts.resend')} busy={resend.isPending} onPress={resend.mutate} />;
}

export function CodeStep({ contact, onBack }: { contact: string; onBack: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: codeProofSchema,
    defaultValues: { contact, code: '' },
    onSubmit: (proof) => verifyCode(proof).then(startSession),
  });
  const { error, onChange, ...code } = useField(form, 'code');

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen padded width="narrow" title={t('accounts.codeTitle')} onBack={onBack}>
      <Text tone="muted">{t('accounts.codeSent', { contact: formatContact(contact), minutes: CODE_MINUTES })}</Text>
      <Field label={t('accounts.code')} error={error}>
        <Input
          {...code}
          label={t('accounts.code')}
          invalid={!!error}
          autoFocus
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          onChangeText={(text) => {
            const digits = text.replace(/[^\d०-९]/g, '').slice(0, CODE_LENGTH);
            onChange(digits);
            if (digits.length === CODE_LENGTH && digits !== code.value) void form.submit();
          }}
          onSubmitEditing={form.submit}
          style={styles.code}
        />
      </Field>
      <SubmitButton form={form} label={t('accounts.submit')} />
      <ResendButton contact={contact} onSent={() => form.reset()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 58, fontSize: 26, fontWeight: '600', letterSpacing: 10, textAlign: 'center' },
});
