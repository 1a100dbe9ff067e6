import { Platform } from 'react-native';

// iOS tells React Native no model. A header holds only ASCII.
const model = Platform.OS === 'android' ? [Platform.constants.Brand, Platform.constants.Model].join(' ') : '';

export const deviceHeaders: Record<string, string> = {
  'sec-ch-ua-model': `"${model.replace(/[^\w +().-]/g, '').trim()}"`,
};
