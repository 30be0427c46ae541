import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
// Android can start the app for a notification with no screen, when App is never loaded.
import './src/services/reminders/notifier';
import App from './src/app';

AppRegistry.registerComponent(name, () => App);
