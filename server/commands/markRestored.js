import {markRestored} from '../accounts/restored.js';
import {withDatabase} from '../database/open.js';
import {readSettings} from '../settings.js';
import {AFTER_RESTORE} from '../wording.js';

export async function run() {
  await withDatabase(readSettings(), markRestored);
  return `Marked as restored.\n${AFTER_RESTORE}`;
}
