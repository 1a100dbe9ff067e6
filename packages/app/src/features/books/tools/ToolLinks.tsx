import type { ReactElement } from 'react';
import type { Tool, ToolLink } from './tool';

import { useT } from '#i18n';
import { router } from '#state';
import { Chip, ChipBar, Row, space, useIsWide } from '#ui';
import { useBooks } from '../hooks';

type WordedLink = Pick<ToolLink, 'icon' | 'to'> & { label: string };

/** `overdue` counts the parties that are late. While there are any, it words the way to the dues and comes first. */
export function useToolLinks(tools: Tool[], overdue: number): WordedLink[] {
  const t = useT();
  const isWide = useIsWide();
  const { role, overview } = useBooks();
  const links = tools
    .flatMap((tool) => tool.links ?? [])
    .filter(({ writes, wideOnly }) => (role !== 'reader' || !writes) && (isWide || !wideOnly))
    .filter((link) => link.isNeeded?.(overview) ?? true)
    .map(({ icon, title, to }) => ({ icon, to, label: t(title) }));
  if (overdue === 0) return links;
  return [
    { icon: 'clock', to: ['Dues'], label: t('books.overdue.parties', { count: overdue }) },
    ...links.filter(({ to: [screen] }) => screen !== 'Dues'),
  ];
}

export function ToolLinks({ links }: { links: WordedLink[] }): ReactElement | null {
  const isWide = useIsWide();
  if (links.length === 0) return null;
  const chips = links.map(({ to, ...link }) => <Chip key={link.label} {...link} onPress={() => router.open(...to)} />);
  // A mouse cannot swipe to those past the edge.
  return isWide ? (
    <Row wrap gap="none" style={{ columnGap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs }}>
      {chips}
    </Row>
  ) : (
    <ChipBar>{chips}</ChipBar>
  );
}
