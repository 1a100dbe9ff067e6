import { tradeAlert } from './tradeAlert';

export const offerReceived = tradeAlert('offer_received', 'deals', {
  title: { en: '{commodity}: offer of {price}', hi: '{commodity}: {price} का ऑफ़र' },
  body: { en: '{sender} offers {price} for {quantity}', hi: '{sender} ने {quantity} के लिए {price} का ऑफ़र दिया है' },
});

export const messageReceived = tradeAlert('message_received', 'deals', {
  title: { en: '{commodity}: message from {sender}', hi: '{commodity}: {sender} का संदेश' },
  body: { en: '{message}', hi: '{message}' },
});

export const offerLapsed = tradeAlert('offer_lapsed', 'deals', {
  title: { en: '{commodity}: terms changed', hi: '{commodity}: शर्तें बदलीं' },
  body: { en: 'Read the new terms and make your offer again', hi: 'नई शर्तें पढ़कर अपना ऑफ़र दोबारा दें' },
});

export const negotiationRejected = tradeAlert('negotiation_rejected', 'deals', {
  title: { en: '{commodity}: offer turned down', hi: '{commodity}: ऑफ़र नामंज़ूर' },
  body: { en: 'The other side has ended this negotiation', hi: 'सामने वाले ने यह मोलभाव ख़त्म कर दिया है' },
});

export const negotiationWithdrawn = tradeAlert('negotiation_withdrawn', 'deals', {
  title: { en: '{commodity}: offer withdrawn', hi: '{commodity}: ऑफ़र वापस लिया गया' },
  body: { en: 'This negotiation has ended', hi: 'यह मोलभाव ख़त्म हो गया है' },
});

export const tradeGone = tradeAlert('trade_gone', 'deals', {
  title: { en: '{commodity}: no longer available', hi: '{commodity}: सौदा अब उपलब्ध नहीं' },
  body: {
    en: 'The trade is off the market, so your negotiation has ended',
    hi: 'सौदा बाज़ार से हट गया है, इसलिए आपका मोलभाव ख़त्म हो गया',
  },
});

export const tradeExpiring = tradeAlert('trade_expiring', 'deals', {
  title: { en: '{commodity}: your trade ends on {lastDay}', hi: '{commodity}: आपका सौदा {lastDay} तक ही है' },
  body: { en: 'To keep it in the market, edit its validity', hi: 'इसे बाज़ार में बनाए रखने के लिए तारीख़ बढ़ाएँ' },
});

export const tradeExpired = tradeAlert('trade_expired', 'deals', {
  title: { en: '{commodity}: your trade has expired', hi: '{commodity}: आपके सौदे की मियाद ख़त्म' },
  body: { en: 'Open it to list {quantity} again', hi: '{quantity} दोबारा डालने के लिए इसे खोलें' },
});

export const tradeClosed = tradeAlert('trade_closed', 'deals', {
  title: { en: '{commodity}: your trade was closed', hi: '{commodity}: आपका सौदा बंद किया गया' },
  body: { en: 'An admin has taken it off the market', hi: 'एडमिन ने इसे बाज़ार से हटा दिया है' },
});

export const dealAgreed = tradeAlert('deal_agreed', 'deals', {
  title: { en: '{commodity}: deal agreed', hi: '{commodity}: सौदा पक्का' },
  body: { en: 'Your offer of {price} for {quantity} was accepted', hi: '{quantity} के लिए आपका {price} का ऑफ़र मंज़ूर हुआ' },
});

export const documentAdded = tradeAlert('document_added', 'deals', {
  title: { en: '{commodity}: new document', hi: '{commodity}: नया दस्तावेज़' },
  body: {
    en: 'The other party added a paper to your deal for {quantity}',
    hi: 'सामने वाले ने {quantity} के सौदे में एक दस्तावेज़ जोड़ा है',
  },
});

export const deliveryMarked = tradeAlert('delivery_marked', 'deals', {
  title: { en: '{commodity}: marked delivered', hi: '{commodity}: डिलीवरी दर्ज हुई' },
  body: {
    en: 'Confirm the delivery of {quantity} to complete the deal',
    hi: 'सौदा पूरा करने के लिए {quantity} की डिलीवरी दर्ज करें',
  },
});

export const dealCompleted = tradeAlert('deal_completed', 'deals', {
  title: { en: '{commodity}: deal completed', hi: '{commodity}: सौदा पूरा हुआ' },
  body: { en: '{quantity} at {price}. Rate the other party', hi: '{quantity}, भाव {price}। सामने वाले को रेटिंग दें' },
});

export const cancellationAsked = tradeAlert('cancellation_asked', 'deals', {
  title: { en: '{commodity}: request to cancel', hi: '{commodity}: रद्द करने का अनुरोध' },
  body: {
    en: 'The other party asks to cancel the deal for {quantity} at {price}',
    hi: 'सामने वाले {price} पर {quantity} का सौदा रद्द करना चाहते हैं',
  },
});

export const cancellationDropped = tradeAlert('cancellation_dropped', 'deals', {
  title: { en: '{commodity}: the deal stands', hi: '{commodity}: सौदा कायम है' },
  body: {
    en: 'The deal for {quantity} at {price} will not be cancelled',
    hi: '{price} पर {quantity} का सौदा रद्द नहीं होगा',
  },
});

export const dealCancelled = tradeAlert('deal_cancelled', 'deals', {
  title: { en: '{commodity}: deal cancelled', hi: '{commodity}: सौदा रद्द' },
  body: { en: 'The deal for {quantity} at {price} is closed', hi: '{price} पर {quantity} का सौदा बंद हो गया है' },
});

export const dealHandedOver = tradeAlert('deal_handed_over', 'deals', {
  title: { en: '{commodity}: passed to you', hi: '{commodity}: अब आपके ज़िम्मे' },
  body: {
    en: 'A member has left your organisation, so you now handle this trade',
    hi: 'एक सदस्य ने संस्था छोड़ दी है, इसलिए यह सौदा अब आप सँभालेंगे',
  },
});
