import { Linking, Platform } from 'react-native';
import Config from 'react-native-config';

const PLAY_PAGE = 'https://play.google.com/store/apps/details?id=in.tarazu.app';
const APP_STORE_PAGE = `itms-apps://apps.apple.com/${Config.APP_STORE_ID ? `app/id${Config.APP_STORE_ID}` : ''}`;

export async function updateApp(): Promise<void> {
  await Linking.openURL(Platform.OS === 'ios' ? APP_STORE_PAGE : PLAY_PAGE);
}
