import Config from 'react-native-config';

if (!Config.SERVER_URL) throw new Error('This build has no SERVER_URL: see docs/releasing.md');

export const serverUrl: string = Config.SERVER_URL.replace(/\/$/, '');
