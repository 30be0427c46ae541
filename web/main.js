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

// An installed app is resumed for weeks without a reload, and the browser looks for a new version only after one.
document.addEventListener('visibilitychange', async () => {
  const registration = await navigator.serviceWorker?.getRegistration();
  // With no signal it looks again next time.
  await registration?.update().catch(() => {});
});

followKeyboard();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
