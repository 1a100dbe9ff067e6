import { tradeAlert } from './tradeAlert';

export const watchPriceChanged = tradeAlert('watch_price_changed', 'watchlist', {
  title: { en: '{commodity}: price changed', hi: '{commodity}: भाव बदला' },
  body: { en: 'Now {price}, was {oldPrice}', hi: 'अब {price}, पहले {oldPrice}' },
});

export const watchNegotiating = tradeAlert('watch_negotiating', 'watchlist', {
  title: { en: '{commodity}: first offer made', hi: '{commodity}: पहला ऑफ़र आया' },
  body: {
    en: 'Someone is negotiating for the {quantity} that you watch',
    hi: 'जिस {quantity} पर आपकी नज़र है, उस पर मोलभाव शुरू हो गया है',
  },
});

export const watchAgreed = tradeAlert('watch_agreed', 'watchlist', {
  title: { en: '{commodity}: agreed', hi: '{commodity}: सौदा पक्का' },
  body: { en: 'A trade that you watch was agreed at {price}', hi: 'जिस सौदे पर आपकी नज़र थी, वह {price} पर पक्का हुआ' },
});

export const watchCompleted = tradeAlert('watch_completed', 'watchlist', {
  title: { en: '{commodity}: completed', hi: '{commodity}: सौदा पूरा हुआ' },
  body: { en: 'A trade that you watch has been delivered', hi: 'जिस सौदे पर आपकी नज़र थी, उसकी डिलीवरी हो गई' },
});

export const watchClosed = tradeAlert('watch_closed', 'watchlist', {
  title: { en: '{commodity}: closed', hi: '{commodity}: सौदा बंद' },
  body: { en: 'A trade that you watch has been closed', hi: 'जिस सौदे पर आपकी नज़र थी, वह बंद हो गया' },
});

export const watchExpired = tradeAlert('watch_expired', 'watchlist', {
  title: { en: '{commodity}: expired', hi: '{commodity}: मियाद ख़त्म' },
  body: { en: 'A trade that you watch has expired', hi: 'जिस सौदे पर आपकी नज़र थी, उसकी मियाद ख़त्म हो गई' },
});

export const watchExpiring = tradeAlert('watch_expiring', 'watchlist', {
  title: { en: '{commodity}: ends on {lastDay}', hi: '{commodity}: {lastDay} तक ही' },
  body: { en: 'Last chance to offer on {quantity} at {price}', hi: '{price} पर {quantity} के लिए ऑफ़र देने का आख़िरी मौका' },
});
