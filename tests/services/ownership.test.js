import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import {readTester} from 'services/records/settings/tester';
import {saveRecord} from 'services/storage/edits';
import {insertAccount} from '../../server/accounts/accounts.js';
import {storeFirstLocale} from '../../server/accounts/firstLocale.js';
import {aWorld} from '../support/samples.js';
import {SharedPhone, startOfficeServer} from './accounts/office.js';

const EMAIL = 'office@firm.example';
const BOTH = ['Synced', 'Unsent'];

const server = await startOfficeServer();
after(server.stop);

let owner;
let phone;

beforeEach(async () => {
  await server.restore(server.empty);
  owner = await server.createAccount(EMAIL);
  phone = new SharedPhone(server);
  await phone.signIn(owner);
  await phone.addCustomer('Synced');
  await phone.sync();
  await phone.addCustomer('Unsent');
});

/** What an account has on the server once it has signed in on the phone. */
async function namesAfterSignIn(account, answer = true) {
  await phone.launch();
  await phone.signIn(account, answer);
  await phone.sync();
  return server.listNames(account);
}

async function assertGetsNothing(account) {
  assert.deepEqual(await namesAfterSignIn(account), []);
  assert.deepEqual(phone.offered, []);
}

async function assertIsOffered(account) {
  assert.deepEqual(await namesAfterSignIn(account), BOTH);
  assert.equal(phone.offered.length, 1);
}

test('a newcomer to an address gets an empty account, and its earlier holder keeps unsent work', async () => {
  await server.changeEmail(owner, 'pat@firm.example');
  await server.resetPassword(owner);
  await assertGetsNothing(await server.createAccount(EMAIL));
  await phone.leave();
  assert.deepEqual(await namesAfterSignIn(owner), BOTH);
});

const STATES = {
  'still signed in': () => {},
  'signed out': () => phone.leave(),
  'signed out by a reset': () =>
    server.resetPassword(owner).then(() => phone.launch()),
};

for (const [state, arrange] of Object.entries(STATES)) {
  test(`a deleted account is erased, years later, from a phone that was ${state}`, async () => {
    await arrange();
    await server.deleteAccount(owner);
    await server.letYearsPass();
    await assertGetsNothing(await server.createAccount(EMAIL));
    assert.deepEqual(phone.listNames(owner), []);
  });

  for (const [event, replaceAccount] of Object.entries({
    'set aside': () => server.claimAddress(EMAIL),
    'lost in a restore': () =>
      server.restore(server.empty).then(() => server.createAccount(EMAIL)),
  })) {
    const offers = state === 'still signed in';
    test(`years after an account was ${event}, a phone that was ${state} offers ${offers ? 'its records' : 'nothing'}`, async () => {
      await arrange();
      const next = await replaceAccount();
      await server.letYearsPass();
      await (offers ? assertIsOffered : assertGetsNothing)(next);
      assert.deepEqual(phone.listNames(owner), offers ? [] : BOTH);
    });
  }
}

test('a session that a reset had ended gives no offer, though the phone hears only after the account is set aside', async () => {
  await server.resetPassword(owner);
  await assertGetsNothing(await server.claimAddress(EMAIL));
});

test('a reopened account gets the unsent work of a phone that had signed out, and is offered what was entered since', async () => {
  await phone.leave();
  await assertGetsNothing(await server.claimAddress(EMAIL));
  await phone.addCustomer('Newer');
  await server.reopen(owner, EMAIL);
  assert.deepEqual(await namesAfterSignIn(owner), ['Newer', ...BOTH]);
});

test('an account that declines is not asked again, and the records wait for their owner', async () => {
  const stranger = await server.claimAddress(EMAIL);
  assert.deepEqual(await namesAfterSignIn(stranger, false), []);
  await phone.leave();
  await assertGetsNothing(stranger);
  await phone.leave();
  await assertIsOffered(await server.createAccount('right@firm.example'));
});

test('a dismissed offer comes again, and the tester’s details then replace the new account’s blank ones', async () => {
  const {tester} = aWorld({tester: {id: owner.id, name: 'Pat Lee'}});
  await saveRecord(phone.db, 'tester', tester);
  const next = await server.claimAddress(EMAIL);
  await storeFirstLocale(server.db, next.id, 'en-US');
  assert.deepEqual(await namesAfterSignIn(next, null), []);
  await phone.leave();
  await assertIsOffered(next);
  assert.equal((await readTester(phone.db)).name, 'Pat Lee');
});

test('nothing is offered or erased while the server has not said why', async t => {
  await server.deleteAccount(owner);
  await phone.sync();
  t.mock.method(server, 'adapter', () =>
    Promise.reject(new Error('No signal')),
  );
  await phone.signIn(await server.createAccount(EMAIL), true);
  assert.deepEqual([phone.offered, phone.listNames(owner)], [[], BOTH]);
});

test('signing out leaves no token on the phone', async () => {
  const {token} = phone.session;
  await phone.leave();
  assert.ok(![...phone.secrets.values()].join().includes(token));
});

describe('what 0.2.0 left', () => {
  async function deleteWithoutTrace() {
    await server.deleteAccount(owner);
    await server.db.deleteFrom('deletedAccounts').execute();
  }

  function storeRefusal() {
    phone.session = null;
    const earlier = {id: owner.id, email: EMAIL, verified: false};
    phone.secrets.set('earlierAccount', JSON.stringify(earlier));
  }

  test('an account that it deleted is not taken for a lost one', async () => {
    delete phone.session.account.createdAt;
    await deleteWithoutTrace();
    await assertGetsNothing(await server.createAccount(EMAIL));
    assert.deepEqual(phone.listNames(owner), BOTH);
  });

  test('a refused account is offered after a restore', async () => {
    storeRefusal();
    await server.restore(server.empty);
    await assertIsOffered(await server.createAccount(EMAIL));
  });

  test('an account that it set aside is offered', async () => {
    storeRefusal();
    const next = await server.claimAddress(EMAIL);
    await server.db.updateTable('accounts').set({lastSessions: null}).execute();
    await assertIsOffered(next);
  });

  test('a refused account that still exists is not offered to its old address', async () => {
    storeRefusal();
    await server.changeEmail(owner, 'pat@firm.example');
    await assertGetsNothing(await server.createAccount(EMAIL));
  });

  for (const answer of [false, true]) {
    test(`an account to which it gave an earlier one’s id is asked, and ${answer ? 'accepts' : 'declines'}`, async () => {
      phone.session = null;
      await deleteWithoutTrace();
      const next = await insertAccount(server.db, {
        ...owner,
        createdAt: Date.now() + 1,
      });
      assert.deepEqual(
        await namesAfterSignIn(next, answer),
        answer ? BOTH : [],
      );
      assert.equal(phone.offered.length, 1);
    });
  }
});
