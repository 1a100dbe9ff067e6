import { readFile, readFileRes } from 'react-native-fs';

/** Metro serves an asset while debugging. */
export const isServed = (uri: string): boolean => uri.startsWith('http');

/** As base64. In a release an asset is a file on iOS and a raw resource on Android. */
export function readShippedAsset(uri: string, extension: string): Promise<string> {
  return uri.startsWith('file:')
    ? readFile(decodeURIComponent(uri), 'base64')
    : readFileRes(`${uri}.${extension}`, 'base64');
}
