import type { ReactElement } from 'react';

import { api, invalidate } from '#api';
import { ContactSheet } from '#features/accounts';
import { useT } from '#i18n';
import { toast } from '#ui';
import { STAFF_KEY } from '../queries';

export function AppointAnalystSheet({
  onAppointed,
  onClose,
}: {
  onAppointed: () => void;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const appoint = async (contact: string): Promise<void> => {
    await api.analysts.$post({ json: { contact } });
    await invalidate(STAFF_KEY);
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
