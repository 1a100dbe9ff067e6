// Metro puts off loading a module until its first use, and this one has to be in place from the start.
import './src/platform/phoneGlobals';

import { AppRegistry, AppState } from 'react-native';

import { App } from './src/App';
import { collectInBackground } from './src/features/alerts/pushes';
import { sendInBackground } from './src/features/books/session';
import { backgroundWork } from './src/platform/background';
import { crashReports } from './src/platform/crashes';

crashReports.start();
// A notification's event can start the app with no screen, and then nothing else would load its listeners.
if (AppState.currentState !== 'active') require('./src/platform/notifications/notifications');
backgroundWork.register(() => Promise.allSettled([collectInBackground(), sendInBackground()]));
AppRegistry.registerComponent('Tarazu', () => App);
