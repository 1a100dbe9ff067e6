import type { Tool } from '../tools/tool';

import { ALL_BUT_FARMERS } from '../tools/tool';
import { EntryList } from './EntryList';

export const entriesTool: Tool = {
  name: 'entries',
  title: 'books.views.entries',
  hint: 'tools.hints.entries',
  startsOnFor: ALL_BUT_FARMERS,
  // An expense has no party, so nothing else would show it.
  isUsed: ({ balances }) => balances['expense:expenses'],
  tab: { List: EntryList, add: { title: 'books.entries.add', to: ['EntryForm'] } },
  links: [
    { icon: 'table-2', title: 'grid.title', to: ['EntryGrid'], writes: true, wideOnly: true },
    { icon: 'clock', title: 'dues.title', to: ['Dues'] },
  ],
};
