import type { ReactElement, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { CatalogueList } from '#queries/catalogue';
import type { Form } from '#ui';
import type { Names } from './NameFields';
import type { Entry } from './useMerge';

import { translate, useT } from '#i18n';
import { router } from '#state';
import { Screen, SubmitButton, SwitchField, toast, useLeaveGuard } from '#ui';
import { MergeButton } from './MergeButton';
import { NameFields } from './NameFields';

interface EditorScreenProps<Values extends Names, Output> {
  list: CatalogueList;
  form: Form<Values, Output>;
  /** None for a new entry. */
  stored: Entry | undefined;
  /** The fields after the names. */
  children: ReactNode;
}

export function EditorScreen<Values extends Names & { active?: boolean }, Output>({
  list,
  form,
  stored,
  children,
}: EditorScreenProps<Values, Output>): ReactElement {
  const t = useT();
  useLeaveGuard(form);
  return (
    <Screen
      padded
      title={t(`catalogue.${list}.${stored ? 'edit' : 'add'}`)}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <NameFields form={form} />
      {children}
      {stored && (
        <SwitchField
          form={form}
          name={'active' as Path<Values>}
          label={t('catalogue.form.active')}
          hint={t(`catalogue.${list}.activeHint`)}
        />
      )}
      {stored && <MergeButton list={list} entry={stored} />}
    </Screen>
  );
}

export function leaveSaved(): void {
  toast.success(translate('common.saved'));
  router.back();
}
