import type { Device } from '.';

import { Platform } from 'react-native';

export const device: Device = {
  deviceName() {
    if (Platform.OS === 'android') return Platform.constants.Model;
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  },
  isHandheld: () => true,
};
