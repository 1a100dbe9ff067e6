import type { Wordings } from '../wording';

export const tradesTexts = {
  percent_out_of_range: { en: 'Must be between 0 and 100', hi: '0 और 100 के बीच होना चाहिए' },
  range_reversed: { en: 'This is less than the lower limit', hi: 'यह निचली सीमा से कम है' },
  validity_out_of_range: {
    en: 'Choose today or a date in the next {days} days',
    hi: 'आज की या अगले {days} दिनों की तारीख़ चुनें',
  },
  brokers_only: {
    en: 'Only a broker can trade on behalf of someone else',
    hi: 'किसी और की ओर से सौदा सिर्फ़ दलाल कर सकते हैं',
  },
  term_locked: {
    en: 'Side, commodity and unit cannot change once there is an offer. Close this trade and post a new one',
    hi: 'ऑफ़र आने के बाद ख़रीद-बिक्री, जिंस और इकाई नहीं बदल सकते। इसे बंद करके नया सौदा डालें',
  },
  terms_changed: {
    en: 'The trade’s terms have just changed. Read them, then send your offer again',
    hi: 'सौदे की शर्तें अभी बदली हैं। उन्हें पढ़कर ऑफ़र दोबारा भेजें',
  },
  live_trades_full: {
    en: 'You already have {limit} live trades. Close some first',
    hi: 'आपके {limit} सौदे पहले से चालू हैं। पहले कुछ बंद करें',
  },
  watchlist_full: {
    en: 'You can watch at most {limit} live trades. Remove some first',
    hi: 'ज़्यादा से ज़्यादा {limit} चालू सौदों पर नज़र रख सकते हैं। पहले कुछ हटाएँ',
  },
  trade_expired: { en: 'This trade has expired', hi: 'इस सौदे की मियाद ख़त्म हो चुकी है' },
  trade_closed: { en: 'This trade has been closed', hi: 'यह सौदा बंद हो चुका है' },
  trade_already_agreed: { en: 'This trade has already been agreed', hi: 'यह सौदा पहले ही पक्का हो चुका है' },
  trading_stopped: {
    en: 'You have asked for your data to be deleted, so you can only finish deals that are already agreed',
    hi: 'आपने अपना डेटा मिटाने का अनुरोध किया है, इसलिए अब सिर्फ़ पक्के हो चुके सौदे पूरे कर सकते हैं',
  },
  party_unreachable: { en: 'You cannot trade with this person', hi: 'आप इनके साथ सौदा नहीं कर सकते' },
  idempotency_key_reused: {
    en: 'This Idempotency-Key was already used for another trade',
    hi: 'यह Idempotency-Key किसी दूसरे सौदे में इस्तेमाल हो चुकी है',
  },

  offer_on_own_trade: { en: 'You cannot make an offer on your own trade', hi: 'अपने ही सौदे पर ऑफ़र नहीं दे सकते' },
  offer_empty: { en: 'Enter a price, a quantity or a message', hi: 'भाव, मात्रा या संदेश लिखें' },
  offer_exceeds_trade: { en: 'The trade is for only {limit}', hi: 'सौदे की मात्रा सिर्फ़ {limit} है' },
  offer_is_message: { en: 'A message is not an offer, so it cannot be accepted', hi: 'यह संदेश है, ऑफ़र नहीं' },
  offer_is_own: { en: 'Only the other side can accept your offer', hi: 'आपका ऑफ़र सामने वाले ही मंज़ूर कर सकते हैं' },
  offer_replaced: {
    en: 'A newer offer has replaced this one. Check the new terms',
    hi: 'इसकी जगह नया ऑफ़र आ गया है। नई शर्तें देख लें',
  },
  offer_lapsed: {
    en: 'The trade’s terms changed after this offer, so it must be made again',
    hi: 'इस ऑफ़र के बाद सौदे की शर्तें बदल गईं, इसलिए ऑफ़र दोबारा देना होगा',
  },
  negotiation_ended: { en: 'This negotiation has ended', hi: 'यह मोलभाव ख़त्म हो चुका है' },
  negotiation_full: {
    en: 'A negotiation holds at most {limit} offers and messages',
    hi: 'एक मोलभाव में ज़्यादा से ज़्यादा {limit} ऑफ़र और संदेश हो सकते हैं',
  },
  negotiations_full: {
    en: 'This trade already has {limit} bidders. Try again later',
    hi: 'इस सौदे पर पहले से {limit} लोग मोलभाव कर रहे हैं। बाद में कोशिश करें',
  },

  deal_not_agreed: { en: 'This can be done only on an agreed deal', hi: 'यह सिर्फ़ पक्के सौदे पर किया जा सकता है' },
  deal_completed: { en: 'This deal is already completed', hi: 'यह सौदा पहले ही पूरा हो चुका है' },
  rating_too_early: {
    en: 'You can rate once both sides have marked the deal delivered',
    hi: 'दोनों पक्षों के डिलीवरी दर्ज करने के बाद ही रेटिंग दे सकते हैं',
  },
  already_rated: { en: 'You have already rated this deal', hi: 'आप इस सौदे की रेटिंग दे चुके हैं' },
  stars_invalid: { en: 'Choose from 1 to 5 stars', hi: '1 से 5 तक स्टार चुनें' },

  document_empty: { en: 'This file is empty', hi: 'यह फ़ाइल खाली है' },
  document_too_large: { en: 'This file is larger than 10 MB', hi: 'यह फ़ाइल 10 MB से बड़ी है' },
  document_type_refused: {
    en: 'This file is not a PDF, JPG or PNG',
    hi: 'यह फ़ाइल PDF, JPG या PNG नहीं है',
  },
  document_damaged: {
    en: 'This picture is damaged or over {limit} megapixels. Take or save it again',
    hi: 'यह फ़ोटो ख़राब है या {limit} मेगापिक्सल से बड़ी है। इसे दोबारा खींचें या सहेजें',
  },
  documents_full: {
    en: 'A trade can have at most {limit} documents',
    hi: 'एक सौदे में ज़्यादा से ज़्यादा {limit} दस्तावेज़ हो सकते हैं',
  },
  upload_allowance_spent: {
    en: 'You can upload {megabytes} MB in {days} days. Remove some documents, or try again later',
    hi: '{days} दिनों में {megabytes} MB तक अपलोड कर सकते हैं। कुछ दस्तावेज़ हटाएँ या बाद में कोशिश करें',
  },
  document_frozen: {
    en: 'This document is part of an agreed deal, so it cannot be removed',
    hi: 'यह दस्तावेज़ पक्के सौदे का हिस्सा है, इसलिए हटाया नहीं जा सकता',
  },
} satisfies Wordings;
