import type { DeskCounts } from '@tarazu/domain/imports';
import type { TextKey } from '#i18n';
import type { Destination } from '#state';
import type { IconName } from '#ui';

export interface StaffTool {
  to: Destination;
  icon: IconName;
  title: TextKey;
  /** One line on what it is for. */
  hint: TextKey;
  /** The count of what waits in it. */
  waiting?: keyof DeskCounts;
}

/** Also for analysts who are limited to some mandis. */
export const PRICE_TOOLS: StaffTool[] = [
  { to: ['PriceEntry'], icon: 'pencil', title: 'prices.entry.title', hint: 'prices.entry.hint' },
  { to: ['Imports'], icon: 'upload', title: 'imports.title', hint: 'imports.hint', waiting: 'unsavedImports' },
  {
    to: ['HeldPrices'],
    icon: 'triangle-alert',
    title: 'imports.held.title',
    hint: 'imports.held.hint',
    waiting: 'heldPrices',
  },
  {
    to: ['MissingMandis'],
    icon: 'clock',
    title: 'imports.missing.title',
    hint: 'imports.missing.hint',
    waiting: 'missingMandis',
  },
  { to: ['ClosingDays'], icon: 'calendar', title: 'desk.closing.title', hint: 'desk.closing.hint' },
  { to: ['QuotedUnits'], icon: 'scale', title: 'desk.units.title', hint: 'desk.units.hint' },
];

/** For analysts and admins. */
export const NATIONAL_PRICE_TOOLS: StaffTool[] = [
  { to: ['SupportPrices'], icon: 'shield-check', title: 'prices.msp.title', hint: 'prices.msp.hint' },
  { to: ['HindiNames'], icon: 'languages', title: 'catalogue.hindi.title', hint: 'catalogue.hindi.hint' },
];

/** For analysts and admins. */
export const WRITING_TOOLS: StaffTool[] = [
  { to: ['ManageAnalyses'], icon: 'target', title: 'content.analyses.title', hint: 'content.staff.analysesHint' },
  { to: ['ManageNews'], icon: 'newspaper', title: 'content.staff.news', hint: 'content.staff.newsHint' },
];

/** For admins alone. */
export const ADMIN_TOOLS: StaffTool[] = [
  { to: ['CommodityList'], icon: 'wheat', title: 'catalogue.commodities.title', hint: 'catalogue.commodities.hint' },
  { to: ['MandiList'], icon: 'store', title: 'catalogue.mandis.title', hint: 'catalogue.mandis.hint' },
  {
    to: ['MandiJoins'],
    icon: 'link',
    title: 'catalogue.joins.title',
    hint: 'catalogue.joins.hint',
    waiting: 'openJoins',
  },
  { to: ['Users'], icon: 'users', title: 'moderation.console.users.title', hint: 'moderation.console.users.hint' },
  { to: ['PublicPages'], icon: 'share-2', title: 'sharing.pages.title', hint: 'sharing.pages.hint' },
  { to: ['Storage'], icon: 'hard-drive', title: 'storage.title', hint: 'storage.hint' },
  { to: ['StaffLog'], icon: 'scroll-text', title: 'moderation.console.log.title', hint: 'moderation.console.log.hint' },
];
