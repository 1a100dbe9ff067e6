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
      body: 'A member has left your organisation, so you now handle this trade',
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
