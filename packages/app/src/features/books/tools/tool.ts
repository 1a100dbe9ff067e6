import type { RoleType } from '@tarazu/domain/accounts';
import type { DayRange } from '@tarazu/domain/days';
import type { ComponentType } from 'react';
import type { TextKey } from '#i18n';
import type { Destination } from '#state';
import type { IconName, PeriodProps } from '#ui';
import type { Overview } from '../store/pages';

import { useStore } from '@nanostores/react';
import * as z from 'zod';

import { ROLE_TYPES } from '@tarazu/domain/accounts';
import { userStore } from '#state';
import { useBooks } from '../hooks';
import { useCurrentBook } from '../members/choice';

export interface TabProps extends PeriodProps {
  onShowEntries: (range: DayRange) => void;
}

export interface ToolLink {
  icon: IconName;
  title: TextKey;
  to: Destination;
  /** It is not offered to a reader. */
  writes?: boolean;
  wideOnly?: boolean;
  isNeeded?(overview: Overview): boolean;
}

/** A part of the books that only some need. Without any, the books are parties, Gave and Got. */
export interface Tool {
  /** Also its tab's `view` in the address. */
  name: string;
  title: TextKey;
  hint: TextKey;
  /** By what the book's owner does. */
  startsOnFor: readonly RoleType[];
  /** A book that has its records starts with it on, on every member's device. */
  isUsed?(overview: Overview): unknown;
  tab?: { List: ComponentType<TabProps>; add?: Pick<ToolLink, 'title' | 'to'>; usualRange?(): DayRange };
  /** Its screens, offered above the parties. */
  links?: ToolLink[];
}

export const ALL_BUT_FARMERS = ROLE_TYPES.filter((role) => role !== 'farmer');

/** By book, then by tool. Each member has their own, so that a reader can choose too. */
const $switches = userStore('books.tools', {
  schema: z.record(z.string(), z.record(z.string(), z.boolean())),
  initial: {},
});

export function switchTool(bookId: string, { name }: Tool, isOn: boolean): void {
  const switches = $switches.get();
  $switches.set({ ...switches, [bookId]: { ...switches[bookId], [name]: isOn } });
}

export function useIsToolOn(): (tool: Tool) => boolean {
  const { id, ownerRoleType } = useCurrentBook();
  const { overview } = useBooks();
  const switches = useStore($switches)[id];
  return (tool) =>
    switches?.[tool.name] ?? (tool.startsOnFor.some((role) => role === ownerRoleType) || !!tool.isUsed?.(overview));
}
