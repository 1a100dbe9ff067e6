import type { Organisation } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { organisationInputSchema } from '@tarazu/domain/organisations';
import { perform } from '#api';
import { useT } from '#i18n';
import {
  dissolveOrganisation,
  editOrganisation,
  handOverOrganisation,
  leaveOrganisation,
  useIsOrgAdmin,
} from '#queries/organisations';
import { router, useUser } from '#state';
import { FormSheet, MenuButton, PickerSheet, useAction, useForm } from '#ui';
import { OrganisationFields } from './OrganisationFields';

const backToProfile = (): void => router.backTo('Profile');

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
    onSubmit: (input) => perform(editOrganisation, input).then(onClose),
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
    ...leaveOrganisation,
    onSuccess: backToProfile,
  });
  const handOver = useAction({
    ask: (successor) => ({
      title: t('organisations.manage.handOverQuestion', { name: successor.name }),
      message: t('organisations.manage.handOverMessage'),
      confirmLabel: t('organisations.manage.handOver'),
      danger: true,
    }),
    ...handOverOrganisation,
    onSuccess: backToProfile,
  });
  const dissolve = useAction({
    ask: () => ({
      title: t('organisations.manage.dissolveQuestion', { name }),
      message: t('organisations.manage.dissolveMessage'),
      confirmLabel: t('organisations.manage.dissolveConfirm'),
      danger: true,
    }),
    ...dissolveOrganisation,
    onSuccess: backToProfile,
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
          onPick={({ value, label }) => handOver.mutate({ id: value, name: label })}
          onClose={close}
        />
      )}
    </>
  );
}
