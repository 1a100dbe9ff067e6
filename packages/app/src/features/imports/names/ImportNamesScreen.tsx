import type { FileName, NameChoice } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { NamePick } from './NameCard';

import { useCallback, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { nameChoicesSchema } from '@tarazu/domain/imports';
import { useT } from '#i18n';
import { answerImport, chooseNames, useImportNames } from '#queries/imports';
import { router } from '#state';
import { EmptyState, Notice, PagedList, Screen, SubmitButton, useAction, useForm, useLeaveGuard } from '#ui';
import { counted } from '../wording';
import { NameCard } from './NameCard';

function storedPick({ decision, target, variety }: FileName): NamePick {
  if (target) return { target, variety };
  return decision === 'skip' ? 'skip' : 'undecided';
}

function toChoice([key, pick]: [string, NamePick]): NameChoice {
  if (typeof pick === 'object') return { key, action: 'map', target: pick.target.id, variety: pick.variety };
  return { key, action: pick === 'skip' ? 'skip' : 'forget' };
}

/** An admin comes back from adding a name to the lists, which the file may now match. */
function useRereadOnReturn(importId: string): void {
  const { mutate: reread } = useAction({ run: () => answerImport(importId, {}) });
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) reread();
      return () => void (hasLeft.current = true);
    }, [reread]),
  );
}

/** Choices are gathered here and sent together, since each sending has the file read again. */
export default function ImportNamesScreen({ params: { importId, group } }: ScreenProps<'ImportNames'>): ReactElement {
  const t = useT();
  const [picks, setPicks] = useState<Record<string, NamePick>>({});
  const backToPreview = (): void => router.backTo('Import', { importId });
  const query = useImportNames(importId, group);
  const form = useForm({
    schema: nameChoicesSchema,
    defaultValues: { choices: [] },
    onSubmit: ({ choices }) => chooseNames(importId, choices).then(backToPreview),
  });
  useLeaveGuard(form);
  useRereadOnReturn(importId);

  function change(key: string, pick: NamePick): void {
    const changed = { ...picks, [key]: pick };
    setPicks(changed);
    form.setValue('choices', Object.entries(changed).map(toChoice), { shouldDirty: true });
  }

  const count = Object.keys(picks).length;
  return (
    <Screen
      scroll={false}
      footer={count > 0 && <SubmitButton form={form} label={t('imports.names.apply', counted(count))} />}
    >
      <PagedList
        query={query}
        keyOf={({ key }) => key}
        header={!!query.data?.length && <Notice inset message={t('imports.names.intro')} />}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('imports.names.allKnown')}
            action={{ label: t('imports.names.back'), onPress: backToPreview }}
          />
        }
        renderItem={(name) => (
          <NameCard
            name={name}
            pick={picks[name.key] ?? storedPick(name)}
            onChange={(pick) => change(name.key, pick)}
          />
        )}
      />
    </Screen>
  );
}
