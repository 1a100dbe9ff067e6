// Metro puts off loading a module until its first use, and these two have to be in place from the start.
import './src/platform/phoneGlobals';
import './src/platform/notifications/notifications';

import { AppRegistry } from 'react-native';

import { App } from './src/App';
import { collectInBackground } from './src/features/alerts/pushes';
import { sendInBackground } from './src/features/books/session';
import { backgroundWork } from './src/platform/background';
import { crashReports } from './src/platform/crashes';

crashReports.start();
backgroundWork.register(() => Promise.allSettled([collectInBackground(), sendInBackground()]));
AppRegistry.registerComponent('Tarazu', () => App);
