import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import { MAX_NOTE_LENGTH } from '@tarazu/domain/input';
import { REPORT_REASONS, reportInputSchema } from '@tarazu/domain/moderation';
import { useT } from '#i18n';
import { fileReport } from '#queries/moderation';
import { ChoiceField, FormSheet, Text, TextField, toast, useForm } from '#ui';

interface ReportSheetProps {
  title: string;
  userId: string;
  tradeId: string | undefined;
  onClose: () => void;
}

export function ReportSheet({ title, userId, tradeId, onClose }: ReportSheetProps): ReactElement {
  const t = useT();
  const form = useForm({
    schema: reportInputSchema,
    defaultValues: { userId, tradeId, note: '' },
    async onSubmit(report) {
      await fileReport(report);
      toast.success(t('moderation.reportSent'));
      onClose();
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet form={form} title={title} submitLabel={t('moderation.sendReport')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="reason"
        label={t('moderation.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
      />
      <TextField
        form={form}
        name="note"
        label={t('moderation.note')}
        optional={reason !== 'other'}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <Text variant="caption">{t('moderation.reportPrivacy')}</Text>
    </FormSheet>
  );
}
