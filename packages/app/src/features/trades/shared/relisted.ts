import { STORED_IDS, userStore } from '#state';

const MAX_REMEMBERED = 200;

/** Part deals whose remainder was listed again from this device, so that the same goods are not offered twice. */
export const $relisted = userStore('relistedTrades', STORED_IDS);

export function markRelisted(tradeId: string): void {
  $relisted.set([tradeId, ...$relisted.get()].slice(0, MAX_REMEMBERED));
}
