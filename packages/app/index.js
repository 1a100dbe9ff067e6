import { AppRegistry } from 'react-native';

import { collectInBackground } from './src/features/alerts/pushes';
import { sendInBackground } from './src/features/books/session';
import { PhoneApp } from './src/PhoneApp';
import { backgroundWork } from './src/platform/background';
import { crashReports } from './src/platform/crashes';
// Metro puts off a module until its first use. This one has to hear a notification's tap from the very start.
import './src/platform/notifications/notifications';

crashReports.start();
backgroundWork.register(() => Promise.allSettled([collectInBackground(), sendInBackground()]));
AppRegistry.registerComponent('Tarazu', () => PhoneApp);
