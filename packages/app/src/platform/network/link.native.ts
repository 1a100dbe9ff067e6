import NetInfo from '@react-native-community/netinfo';

// What matters is whether our own server answers. netinfo's probe runs twice at every start, and on Android its result
// is overwritten by the system's, so netinfo only says whether there is a link.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false, shouldFetchWiFiSSID: false });

/** Tells whether the device has a link, at first and at each change. */
export function watchLink(listener: (isUp: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
