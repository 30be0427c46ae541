import {withDatabase} from '../database/open.js';
import {readSettings} from '../settings.js';
import {startNewEpoch} from '../sync/epoch.js';

export async function run() {
  await withDatabase(readSettings(), startNewEpoch);
  return 'Marked as restored. Phones will send what they have since saved.';
}
