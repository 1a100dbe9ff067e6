/** react-native-web's `Linking` would leave an empty tab behind. */
export async function openAddress(address: string): Promise<void> {
  window.location.assign(address);
}
