/** Markdown, shown until the operator supplies their own. Every statement here describes what the code does. */
export const legal = {
  terms: `{{operator}} runs this service. By making an account you agree to these terms. You must be 18 or older.

## Prices and outlooks
Prices come from mandi reports and can be late or wrong. Forecasts and outlooks are estimates, not advice. Check with the mandi before you buy, sell or travel.

## Trades
A deal is between the two parties. We do not buy, sell, inspect or carry goods, hold money, or guarantee anyone. Names and GST numbers are as their owners declared them. Licences, mandi fees and taxes are your responsibility.

## What is not allowed
- Posting goods that you do not have or do not mean to buy.
- Making up prices, deals or ratings.
- Posing as someone else, abuse, threats or spam.
- Uploading anything unlawful, or papers that you have no right to share.

You can report a trade or a person and block anyone. We may close trades and suspend accounts that break these rules.

## Your books
Your books are yours. You can export them at any time, and you should keep your own copy of whatever the law asks you to keep.

## Ending your account
You can ask us to delete your data at any time, in Profile. These terms are governed by the laws of India.`,
  privacy: `{{operator}} keeps your data in order to run this service. We do not sell it or use it for advertising.

## What we keep
- Your phone number or e-mail address, name, line of work, state, district and language.
- Your passkeys’ public keys, and the names of the devices on which you are signed in.
- What you enter: trades, offers, messages, documents, ratings, reports, alerts and books.

We do not read your contacts or your location, and photos lose their location data when you upload them. If crash reports are switched on, Bugsnag receives the technical details of a crash.

## Who sees it
- Signed-in users see your name, place, rating and trades, and a trade’s documents while it is open.
- If you share a trade’s public link, anyone who has it sees the goods, price and district while the trade is live, but not your name.
- Offers and messages are seen by the two parties and by their organisation’s admin. Our admins read them only when there is a report, and each reading is logged.
- Your phone number or e-mail address is seen by our admins, and by the other party once a deal is agreed.
- Your books are shown to you and to the people whom you invite into them, who also see your name.

## Your rights
In Profile you can correct your details, download your data and ask us to delete it. Without the app, ask at {{deletionUrl}}

A request hides your profile at once, and we complete it within 30 days. The figures of completed trades and the stars you gave stay, without your name. What other people wrote in their own books stays theirs. Copies in our backups go as those backups are replaced.`,
};
