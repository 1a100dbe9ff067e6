import { openAddress } from './openAddress';

/** Opens the dialler with the number filled in. Rejects on a device that has none. */
export function callPhone(number: string): Promise<void> {
  return openAddress(`tel:${number.replace(/[^\d+]/g, '')}`);
}

export function writeEmail(address: string): Promise<void> {
  return openAddress(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);
}
