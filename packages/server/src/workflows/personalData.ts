// A feature that keeps anything of a user's has a line in each of these two functions.
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { passkeyChallenges, signInCodes } from '#schema/accounts';
import type { heldPushes, pushDevices } from '#schema/alerts';
import type { bookChanges } from '#schema/books';
import type { deletionRequests, staffActions } from '#schema/moderation';
import type { NoneLeft, Unlisted } from '#schema/personalData';
import type { priceBatches } from '#schema/prices';

import { eraseAccount, exportAccount, getUser } from '#features/accounts';
import { eraseAlertsOf, exportAlertsOf } from '#features/alerts';
import { eraseBookMembershipsOf, exportBookMembershipsOf, exportBooksOf } from '#features/books';
import { eraseContentOf, exportContentOf } from '#features/content';
import { eraseImportsOf } from '#features/imports';
import { eraseModerationOf, exportModerationOf } from '#features/moderation';
import { eraseMembershipOf, exportMembershipOf } from '#features/organisations';
import { eraseTradeLinksOf, exportTradeLinksOf } from '#features/pages';
import { erasePricesOf, exportPricesOf } from '#features/prices';
import { eraseRatingsOf, exportRatingsAbout, exportRatingsOf } from '#features/ratings';
import { eraseTradesOf, exportTradesOf } from '#features/trades';

/** These rows are deleted whole or hold only ids, and none is in the download. A new column may change that. */
export type NothingToExportOrBlank = NoneLeft<
  | Unlisted<typeof signInCodes, 'contact' | 'codeHash' | 'expiresAt' | 'wrongTries' | 'triesLapseAt'>
  | Unlisted<typeof passkeyChallenges, 'challengeHash' | 'userId' | 'expiresAt'>
  | Unlisted<typeof pushDevices, 'pushToken' | 'sessionId'>
  | Unlisted<typeof heldPushes, 'pushToken' | 'alertId'>
  | Unlisted<typeof bookChanges, 'bookId' | 'id' | 'stamp'>
  | Unlisted<typeof priceBatches, 'id' | 'source' | 'enteredBy' | 'createdAt'>
  | Unlisted<typeof deletionRequests, 'id' | 'userId' | 'status' | 'requestedAt' | 'completedAt'>
  | Unlisted<typeof staffActions, 'id' | 'action' | 'at' | 'count' | `${LoggedSubject}Id`>
>;
type LoggedSubject = 'actor' | 'user' | 'commodity' | 'mandi' | 'trade' | 'newsPost';

/** All but the books, which can be too long for one transaction: `thinOutBooksOf` erases them afterwards. */
export async function erasePersonalData(platform: Platform, tx: Transaction, userId: string): Promise<void> {
  const user = await getUser(tx, userId);
  // An organisation is always locked before its members.
  await eraseMembershipOf(platform, tx, user);
  await eraseBookMembershipsOf(tx, user);
  // The name and the old alerts go first, so that the alerts which the later steps raise survive and cannot hold it.
  await eraseAccount(tx, user, user.deletedAt ?? platform.now());
  await eraseAlertsOf(tx, userId);
  await erasePricesOf(tx, userId);
  await eraseImportsOf(tx, userId);
  await eraseContentOf(tx, userId);
  await eraseTradesOf({ platform, tx }, userId);
  await eraseTradeLinksOf(tx, userId);
  await eraseRatingsOf(tx, userId);
  await eraseModerationOf(tx, userId);
}

export async function exportPersonalData(platform: Platform, user: Caller): Promise<Record<string, object>> {
  const { db } = platform;
  return {
    account: await exportAccount(db, user),
    organisation: await exportMembershipOf(platform, user),
    alerts: await exportAlertsOf(db, user.id),
    prices: await exportPricesOf(db, user.id),
    writing: await exportContentOf(db, user.id),
    market: await exportTradesOf(db, user.id),
    tradeLinks: await exportTradeLinksOf(db, user.id),
    ratings: await exportRatingsOf(db, user.id),
    ratingsReceived: await exportRatingsAbout(db, user.id),
    books: await exportBooksOf(db, user.id),
    bookMemberships: await exportBookMembershipsOf(platform, user.id),
    moderation: await exportModerationOf(db, user.id),
  };
}
