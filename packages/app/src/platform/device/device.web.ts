import type { Device } from '.';

// In both lists an earlier entry also claims to be the later ones.
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Samsung: 'Samsung Internet',
  Firefox: 'Firefox',
  CriOS: 'Chrome',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Windows: 'Windows',
  Macintosh: 'Mac',
  Linux: 'Linux',
};

function firstClaimed(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
}

export const device: Device = {
  deviceName: () => [firstClaimed(BROWSERS), firstClaimed(SYSTEMS)].filter(Boolean).join(', '),
  isHandheld: () => /Mobi|Android/.test(navigator.userAgent),
};
