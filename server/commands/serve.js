import {readSettings} from '../settings.js';
import {startApp} from '../start.js';
import {PRODUCT} from '../wording.js';

export async function run() {
  const {url, stop} = await startApp(readSettings());
  process.once('SIGINT', stop).once('SIGTERM', stop);
  return `${PRODUCT} is running at ${url}`;
}
