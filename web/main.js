import './withoutEval';
import {AppRegistry, InteractionManager} from 'react-native';
import {name} from '../app.json';
import App from '../src/app';
// The browser may offer to install the app before Home has loaded.
import '../src/services/homeScreen';
import {reloadApp} from '../src/services/installation';
import {followKeyboard} from './keyboard';

// Lists draw further rows through this. Without a deadline it waits for an idle
// callback, which Chromium withholds after a scroll that moved nothing.
InteractionManager.setDeadline(10);

// After an upgrade the service worker has the new version's chunks, and no longer this one's.
window.addEventListener('vite:preloadError', () => {
  if (navigator.serviceWorker.controller) {
    reloadApp();
  }
});

followKeyboard();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
