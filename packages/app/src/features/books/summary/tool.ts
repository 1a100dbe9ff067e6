import type { Tool } from '../tools/tool';

import { periodNamed } from '@tarazu/domain/days';
import { today } from '#state';
import { stillHeld } from '../lots/reading';
import { ALL_BUT_FARMERS } from '../tools/tool';
import { Summary } from './Summary';

export const summaryTool: Tool = {
  name: 'summary',
  title: 'books.views.summary',
  hint: 'tools.hints.summary',
  startsOnFor: ALL_BUT_FARMERS,
  tab: { List: Summary, usualRange: () => periodNamed('this_financial_year', today()) },
  links: [
    {
      icon: 'landmark',
      title: 'lots.fees.link',
      to: ['MandiFee'],
      isNeeded: (overview) => stillHeld(overview).size > 0,
    },
    { icon: 'scale', title: 'trialBalance.title', to: ['TrialBalance'] },
  ],
};
