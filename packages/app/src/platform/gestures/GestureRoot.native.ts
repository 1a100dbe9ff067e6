// On Android a chart's gestures need this above the scroll view. It brings Reanimated, so it is not at the app's root.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
