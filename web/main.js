import './withoutEval';
import {AppRegistry, InteractionManager} from 'react-native';
import {name} from '../app.json';
import App from '../src/app';

// Lists draw further rows through this. Without a deadline it waits for an idle
// callback, which Chromium withholds after a scroll that moved nothing.
InteractionManager.setDeadline(10);

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
