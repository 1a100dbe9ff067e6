/** Takes the phone's launch screen away. Call it once the first screen is ready. */
export { hideLaunchScreen } from './launchScreen';
export { isOnDevice } from './isOnDevice';
