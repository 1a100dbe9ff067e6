import type { Organisation } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { Option } from '#ui';

import { useState } from 'react';

import { organisationInputSchema } from '@tarazu/domain/organisations';
import { api, invalidate, ME_KEY } from '#api';
import { useT } from '#i18n';
import { TRADES_KEY } from '#queries/trades';
import { router, useUser } from '#state';
import { FormSheet, MenuButton, PickerSheet, useAction, useForm } from '#ui';
import { OrganisationFields } from './OrganisationFields';
import { ORGANISATION_KEY, useIsOrgAdmin } from './queries';

const AFTER_LEAVING = { invalidates: [ME_KEY, TRADES_KEY], onSuccess: () => router.backTo('Profile') };

function EditSheet({
  organisation: { name, gstNumber },
  onClose,
}: {
  organisation: Organisation;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const form = useForm({
    schema: organisationInputSchema,
    defaultValues: { name, gstNumber: gstNumber ?? '' },
    async onSubmit(input) {
      await api.organisation.$put({ json: input });
      await invalidate(ORGANISATION_KEY);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('organisations.manage.edit')} submitLabel={t('common.save')} onClose={onClose}>
      <OrganisationFields form={form} />
    </FormSheet>
  );
}

export function OrganisationMenu({ organisation }: { organisation: Organisation }): ReactElement {
  const t = useT();
  const user = useUser();
  const isAdmin = useIsOrgAdmin();
  const [openSheet, setOpenSheet] = useState<'edit' | 'successor'>();
  const { name, members } = organisation;

  const leave = useAction({
    ask: () => ({
      title: t('organisations.manage.leaveQuestion', { name }),
      message: t('organisations.manage.leaveMessage'),
      confirmLabel: t('organisations.manage.leaveConfirm'),
      danger: true,
    }),
    run: () => api.organisation.leave.$post({ json: {} }),
    ...AFTER_LEAVING,
  });
  const handOver = useAction({
    ask: (successor: Option) => ({
      title: t('organisations.manage.handOverQuestion', { name: successor.label }),
      message: t('organisations.manage.handOverMessage'),
      confirmLabel: t('organisations.manage.handOver'),
      danger: true,
    }),
    run: (successor) => api.organisation.leave.$post({ json: { successorId: successor.value } }),
    ...AFTER_LEAVING,
  });
  const dissolve = useAction({
    ask: () => ({
      title: t('organisations.manage.dissolveQuestion', { name }),
      message: t('organisations.manage.dissolveMessage'),
      confirmLabel: t('organisations.manage.dissolveConfirm'),
      danger: true,
    }),
    run: () => api.organisation.$delete(),
    ...AFTER_LEAVING,
  });

  const colleagues = members.filter(({ id, suspended }) => id !== user.id && !suspended);
  const isLastAdmin = isAdmin && !colleagues.some(({ orgRole }) => orgRole === 'org_admin');
  const close = (): void => setOpenSheet(undefined);

  return (
    <>
      <MenuButton
        items={[
          isAdmin && { label: t('organisations.manage.edit'), icon: 'pencil', onPress: () => setOpenSheet('edit') },
          !isLastAdmin && { label: t('organisations.manage.leave'), icon: 'log-out', onPress: leave.mutate },
          isLastAdmin &&
            colleagues.length > 0 && {
              label: t('organisations.manage.handOver'),
              hint: t('organisations.manage.handOverHint'),
              icon: 'log-out',
              onPress: () => setOpenSheet('successor'),
            },
          isAdmin && {
            label: t('organisations.manage.dissolve'),
            icon: 'trash-2',
            danger: true,
            onPress: dissolve.mutate,
          },
        ]}
      />
      {openSheet === 'edit' && <EditSheet organisation={organisation} onClose={close} />}
      {openSheet === 'successor' && (
        <PickerSheet
          title={t('organisations.manage.successor')}
          options={colleagues.map((member) => ({ value: member.id, label: member.name }))}
          onPick={handOver.mutate}
          onClose={close}
        />
      )}
    </>
  );
}
