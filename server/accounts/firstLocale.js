import {randomUUID} from 'node:crypto';
import {DEFAULT_LOCALE} from '../../domain/index.js';
import {withAccountLock} from '../sync/accountLock.js';

/** Starts a new account's tester with the locale of the phone that signed up. */
export async function storeFirstLocale(db, id, locale = DEFAULT_LOCALE) {
  if (locale === DEFAULT_LOCALE) {
    return;
  }
  const version = {
    type: 'tester',
    record: {id, locale},
    // Earlier than any edit, so that the tester's own choice always wins.
    updatedAt: 1,
    changeId: randomUUID(),
    deleted: false,
    source: 'server',
  };
  await withAccountLock(db, id, store => store.write([version]));
}
