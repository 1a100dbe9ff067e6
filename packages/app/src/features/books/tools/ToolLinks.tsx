import type { ReactElement } from 'react';
import type { Tool } from './tool';

import { useT } from '#i18n';
import { router } from '#state';
import { Chip, ChipBar, useIsWide } from '#ui';
import { useBooks } from '../hooks';

/** `overdue` counts the parties that are late. While there are any, it words the way to the dues and comes first. */
export function ToolLinks({ tools, overdue }: { tools: Tool[]; overdue: number }): ReactElement | null {
  const t = useT();
  const isWide = useIsWide();
  const mayWrite = useBooks().role !== 'reader';
  const links = tools
    .flatMap((tool) => tool.links ?? [])
    .filter(({ writes, wideOnly }) => (mayWrite || !writes) && (isWide || !wideOnly))
    .filter(({ to: [screen] }) => screen !== 'Dues' || overdue === 0);
  if (links.length + overdue === 0) return null;
  return (
    <ChipBar>
      {overdue > 0 && (
        <Chip icon="clock" label={t('books.overdue.parties', { count: overdue })} onPress={() => router.open('Dues')} />
      )}
      {links.map(({ icon, title, to }) => (
        <Chip key={title} icon={icon} label={t(title)} onPress={() => router.open(...to)} />
      ))}
    </ChipBar>
  );
}
