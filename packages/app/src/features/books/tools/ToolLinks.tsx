import type { ReactElement } from 'react';
import type { Tool } from './tool';

import { useT } from '#i18n';
import { router } from '#state';
import { Chip, ChipBar, useIsWide } from '#ui';
import { useBooks } from '../hooks';

export function ToolLinks({ tools }: { tools: Tool[] }): ReactElement | null {
  const t = useT();
  const isWide = useIsWide();
  const mayWrite = useBooks().role !== 'reader';
  const links = tools
    .flatMap((tool) => tool.links ?? [])
    .filter(({ writes, wideOnly }) => (mayWrite || !writes) && (isWide || !wideOnly));
  if (links.length === 0) return null;
  return (
    <ChipBar>
      {links.map(({ icon, title, to }) => (
        <Chip key={title} icon={icon} label={t(title)} onPress={() => router.open(...to)} />
      ))}
    </ChipBar>
  );
}
