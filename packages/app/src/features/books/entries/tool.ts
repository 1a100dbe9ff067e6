import type { Tool } from '../tools/tool';

import { ALL_BUT_FARMERS } from '../tools/tool';
import { EntryList } from './EntryList';

export const entriesTool: Tool = {
  name: 'entries',
  title: 'books.views.entries',
  hint: 'tools.hints.entries',
  startsOnFor: ALL_BUT_FARMERS,
  tab: { List: EntryList, add: { title: 'books.entries.add', to: ['EntryForm'] } },
  links: [{ icon: 'clock', title: 'books.overdue.title', to: ['Overdue'] }],
};
