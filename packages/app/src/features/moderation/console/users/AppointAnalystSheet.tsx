import type { ReactElement } from 'react';

import { perform } from '#api';
import { ContactSheet } from '#features/accounts';
import { useT } from '#i18n';
import { appointAnalyst } from '#queries/moderation';
import { toast } from '#ui';

export function AppointAnalystSheet({
  onAppointed,
  onClose,
}: {
  onAppointed: () => void;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const appoint = async (contact: string): Promise<void> => {
    await perform(appointAnalyst, contact);
    toast.success(t('moderation.console.users.appointed'));
    onAppointed();
  };
  return (
    <ContactSheet
      title={t('moderation.console.users.appoint')}
      hint={t('moderation.console.users.appointHint')}
      submitLabel={t('moderation.console.users.appoint')}
      onSubmit={appoint}
      onClose={onClose}
    />
  );
}
