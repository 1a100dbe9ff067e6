export const trades = {
  refusals: {
    brokers_only: 'Only a broker can trade on behalf of someone else',
    terms_changed: 'The trade’s terms have just changed. Read them, then send your offer again',
    live_trades_full: 'You already have {{limit}} live trades. Close some first',
    watchlist_full: 'You can watch at most {{limit}} live trades. Remove some first',
    trading_stopped: 'You have asked for your data to be deleted, so you can only finish deals that are already agreed',
    party_unreachable: 'You cannot trade with this person',
    idempotency_key_reused: 'This Idempotency-Key was already used for another trade',
    offer_on_own_trade: 'You cannot make an offer on your own trade',
    negotiation_full: 'A negotiation holds at most {{limit}} offers and messages',
    negotiations_full: 'This trade already has {{limit}} bidders. Try again later',
    document_damaged: 'This picture is damaged or over {{limit}} megapixels. Take or save it again',
    upload_allowance_spent:
      'You can upload {{megabytes}} MB in {{days}} days. Remove some documents, or try again later',
    trade_has_parts: 'Part of this trade is already agreed, so it stays in parts',
    deal_has_trucks: 'This deal has trucks. Finish it by confirming them and settling the rest',
    deal_records_full: 'A deal can have at most {{limit}} trucks and proposals, counting those taken back',
    record_id_taken: 'This id is already used for something else',
    record_is_own: 'Only the other side can answer this',
    trucks_undecided: 'Some trucks are not confirmed yet. Deal with those first',
    failure_too_early: 'The last day for delivery has not passed yet',
    failure_disputed: 'The other side has disputed this. It stays until the deal ends or an admin decides',
    document_frozen: 'This document is part of an agreed deal, so it cannot be removed',
  },
  unitsInAlerts: { quintal: 'qtl', kg: 'kg', tonne: 't', litre: 'L' },
  alerts: {
    offer_received: {
      title: '{{commodity}}: offer of {{price}}',
      body: '{{sender}} offers {{price}} for {{quantity}}',
    },
    message_received: { title: '{{commodity}}: message from {{sender}}', body: '{{message}}' },
    offer_lapsed: { title: '{{commodity}}: terms changed', body: 'Read the new terms and make your offer again' },
    trade_repriced: {
      title: '{{commodity}}: asking price changed',
      body: 'Now {{price}}, was {{oldPrice}}. The last offer in your negotiation still stands',
    },
    trade_redated: {
      title: '{{commodity}}: now ends on {{lastDay}}',
      body: 'The last offer in your negotiation stands until then',
    },
    negotiation_rejected: {
      title: '{{commodity}}: offer turned down',
      body: 'The other side has ended this negotiation',
    },
    negotiation_withdrawn: { title: '{{commodity}}: offer withdrawn', body: 'This negotiation has ended' },
    trade_gone: {
      title: '{{commodity}}: no longer available',
      body: 'The trade is off the market, so your negotiation has ended',
    },
    trade_expiring: {
      title: '{{commodity}}: your trade ends on {{lastDay}}',
      body: 'To keep it in the market, edit its validity',
    },
    trade_expired: { title: '{{commodity}}: your trade has expired', body: 'Open it to list {{quantity}} again' },
    trade_closed: { title: '{{commodity}}: your trade was closed', body: 'An admin has taken it off the market' },
    deal_agreed: { title: '{{commodity}}: deal agreed', body: 'Your offer of {{price}} for {{quantity}} was accepted' },
    document_added: {
      title: '{{commodity}}: new document',
      body: 'The other party added a paper to your deal for {{quantity}}',
    },
    delivery_marked: {
      title: '{{commodity}}: marked delivered',
      body: 'Confirm the delivery of {{quantity}} to complete the deal',
    },
    deal_completed: { title: '{{commodity}}: deal completed', body: '{{quantity}} at {{price}}. Rate the other party' },
    cancellation_asked: {
      title: '{{commodity}}: request to cancel',
      body: 'The other party asks to cancel the deal for {{quantity}} at {{price}}',
    },
    cancellation_dropped: {
      title: '{{commodity}}: the deal stands',
      body: 'The deal for {{quantity}} at {{price}} will not be cancelled',
    },
    deal_cancelled: {
      title: '{{commodity}}: deal cancelled',
      body: 'The deal for {{quantity}} at {{price}} is closed',
    },
    deal_handed_over: {
      title: '{{commodity}}: passed to you',
      body: 'The member who handled this trade is no longer there, so you now do',
    },
    party_replaced: {
      title: '{{commodity}}: a new contact',
      body: 'Someone else at the same firm now handles this trade',
    },
    trade_transformed: {
      title: '{{commodity}}: the trade has changed',
      body: 'A trade that you asked about now has another side or commodity',
    },
    trade_filled: {
      title: '{{commodity}}: all agreed',
      body: 'All {{quantity}} of your trade is agreed, so it has left the market',
    },
    part_returned: {
      title: '{{commodity}}: a part is back in the market',
      body: 'A deal fell through, so {{quantity}} of your trade is now listed',
    },
    offer_too_large: {
      title: '{{commodity}}: only {{quantity}} remains',
      body: 'That is less than you offered for. Make your offer again',
    },
    truck_recorded: {
      title: '{{commodity}}: a truck of {{quantity}}',
      body: 'Check it, then confirm, correct or dispute it',
    },
    truck_corrected: {
      title: '{{commodity}}: a truck has new figures',
      body: 'Check the truck of {{quantity}}, then confirm or dispute it',
    },
    truck_confirmed: {
      title: '{{commodity}}: truck confirmed',
      body: 'The truck of {{quantity}} is ready to add to your books',
    },
    truck_disputed: {
      title: '{{commodity}}: truck disputed',
      body: 'The other party disputes the truck of {{quantity}}. See why',
    },
    settlement_proposed: {
      title: '{{commodity}}: settle the rest?',
      body: 'The other party proposes to close the pending {{quantity}}',
    },
    settlement_disputed: {
      title: '{{commodity}}: settlement turned down',
      body: '{{quantity}} is still pending. See why',
    },
    failure_claimed: {
      title: '{{commodity}}: answer within 7 days',
      body: 'The other party says that you have failed the deal for {{quantity}}. Unanswered, it counts against you',
    },
    failure_disputed: {
      title: '{{commodity}}: failure disputed',
      body: 'The other party denies failing the deal. You can ask an admin to decide',
    },
    deal_failed: {
      title: '{{commodity}}: the deal has failed',
      body: 'What was undelivered of {{quantity}} at {{price}} is closed',
    },
    search_matched: {
      title: '{{commodity}} {{side}}: {{price}}',
      body: '{{quantity}} in {{district}} matches your saved search',
    },
    watch_transformed: {
      title: '{{commodity}}: the trade has changed',
      body: 'A trade that you watch now has another side or commodity, at {{price}}',
    },
    watch_relisted: {
      title: '{{commodity}}: back in the market',
      body: 'Part of a trade that you watch takes offers again',
    },
    watch_vanished: {
      title: '{{commodity}}: no longer available',
      body: 'A trade that you watched has left the market',
    },
    watch_price_changed: { title: '{{commodity}}: price changed', body: 'Now {{price}}, was {{oldPrice}}' },
    watch_negotiating: {
      title: '{{commodity}}: first offer made',
      body: 'Someone is negotiating for the {{quantity}} that you watch',
    },
    watch_agreed: { title: '{{commodity}}: agreed', body: 'A trade that you watch was agreed at {{price}}' },
    watch_completed: { title: '{{commodity}}: completed', body: 'A trade that you watch has been delivered' },
    watch_closed: { title: '{{commodity}}: closed', body: 'A trade that you watch has been closed' },
    watch_expired: { title: '{{commodity}}: expired', body: 'A trade that you watch has expired' },
    watch_expiring: {
      title: '{{commodity}}: ends on {{lastDay}}',
      body: 'Last chance to offer on {{quantity}} at {{price}}',
    },
  },
};

export const fallback = {
  mailOpening: 'This is waiting for you on Tarazu:',
  mailClosing: 'It came by e-mail because it had not reached your phone or browser. To stop these mails:',
  sms: 'Tarazu: you have a new offer or an agreed deal',
};

export const savedSearches = {
  refusals: {
    saved_searches_full: 'You can save at most {{limit}} searches. Remove some in the Watchlist first',
    search_has_no_words: 'Type a commodity, variety or place to search for',
  },
  sidesInAlerts: { sell: 'for sale', buy: 'wanted' },
};
