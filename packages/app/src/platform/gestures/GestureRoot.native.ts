// On Android a chart's gestures need this above the scroll view. Only screens with a chart load it.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
