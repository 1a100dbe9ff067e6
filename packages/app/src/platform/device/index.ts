import { device } from './device';

export interface Device {
  /** Helps a user to tell their signed-in devices apart: "Redmi 9A", "Chrome, Windows". */
  deviceName(): string;
  /** A phone or tablet, in the app or in its browser. */
  isHandheld(): boolean;
}

export const { deviceName, isHandheld } = device;
