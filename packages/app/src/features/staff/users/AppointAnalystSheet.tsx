import type { ReactElement } from 'react';

import { api, invalidate } from '../../../api';
import { useT } from '../../../i18n';
import { toast } from '../../../ui';
import { ContactSheet } from '../../signIn';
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
    toast.success(t('staff.users.appointed'));
    onAppointed();
  };
  return (
    <ContactSheet
      title={t('staff.users.appoint')}
      hint={t('staff.users.appointHint')}
      submitLabel={t('staff.users.appoint')}
      onSubmit={appoint}
      onClose={onClose}
    />
  );
}
