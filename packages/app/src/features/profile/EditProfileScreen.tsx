import type { ReactElement } from 'react';

import { pick } from 'es-toolkit';

import { profileSchema } from '@tarazu/domain/accounts';
import { ProfileFields } from '#features/accounts';
import { useT } from '#i18n';
import { saveProfile } from '#queries/accounts';
import { router, useUser } from '#state';
import { Screen, SubmitButton, toast, useForm, useLeaveGuard } from '#ui';

export default function EditProfileScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const form = useForm({
    schema: profileSchema,
    defaultValues: pick(user, ['name', 'roleType', 'state', 'district', 'language']),
    async onSubmit(details) {
      await saveProfile(details);
      toast.success(t('common.saved'));
      router.backTo('Profile');
    },
  });
  useLeaveGuard(form);

  return (
    <Screen padded width="narrow" footer={<SubmitButton form={form} label={t('common.save')} />}>
      <ProfileFields form={form} />
    </Screen>
  );
}
