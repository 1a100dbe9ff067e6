import BootSplash from 'react-native-bootsplash';

export function hideLaunchScreen(): void {
  void BootSplash.hide({ fade: true });
}
