import type { SetupStep } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { Destination } from '#state';

import { useStore } from '@nanostores/react';

import { SETUP_STEPS } from '@tarazu/domain/moderation';
import { useT } from '#i18n';
import { deviceStore, router, STORED_FLAG } from '#state';
import { Button, ListRow, ProgressBar, Section, space, Stack } from '#ui';

/** The other steps are done in the server's settings. */
const STEP_SCREENS: Partial<Record<SetupStep, Destination>> = {
  prices: ['Imports'],
  backups: ['Storage'],
  analyst: ['Users'],
  news: ['ManageNews'],
  second_admin: ['Users'],
};

const $isHidden = deviceStore('isSetupHidden', STORED_FLAG);

export function SetupChecklist({ stepsLeft }: { stepsLeft: SetupStep[] }): ReactElement | null {
  const t = useT();
  if (useStore($isHidden) || stepsLeft.length === 0) return null;

  const total = SETUP_STEPS.length;
  const done = total - stepsLeft.length;
  const progress = t('moderation.console.setup.progress', { done, total });
  return (
    <Section
      title={t('moderation.console.setup.title')}
      hint={progress}
      action={
        <Button
          variant="plain"
          compact
          label={t('moderation.console.setup.hide')}
          onPress={() => $isHidden.set(true)}
        />
      }
    >
      <Stack style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <ProgressBar label={progress} value={done / total} />
      </Stack>
      {stepsLeft.map((step) => {
        const screen = STEP_SCREENS[step];
        return (
          <ListRow
            key={step}
            icon="circle"
            title={t(`moderation.console.setup.steps.${step}.title`)}
            subtitle={t(`moderation.console.setup.steps.${step}.hint`)}
            onPress={screen && (() => router.open(...screen))}
          />
        );
      })}
    </Section>
  );
}
