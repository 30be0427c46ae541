import {test} from 'node:test';
import {twoPhones} from '../support/twoPhones.js';

/** Runs a test with each of the two phones reaching the server first. */
export function inEitherOrder(title, body) {
  for (const first of ['a', 'b']) {
    test(`${title}: ${first} syncs first`, async t => {
      const phones = await twoPhones(t);
      async function settle() {
        // A copy that a conflict leaves goes with the phone's next sync.
        for (const name of [first, 'a', 'b']) {
          await phones[name].sync();
        }
        await phones.settle();
      }
      await body({...phones, settle}, t);
    });
  }
}
