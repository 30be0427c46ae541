import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {randomFrom} from '../support/random.js';
import {SharedPhone, startOfficeServer} from './accounts/office.js';

// Accounts come and go on two shared phones, and reuse three addresses.
// SEEDS=1000 runs it at length; FIRST_SEED=n repeats one.
const SEEDS = Number(process.env.SEEDS ?? 15);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const STEPS = 40;
const ADDRESSES = ['office', 'pat', 'lee'].map(it => `${it}@firm.example`);

const server = await startOfficeServer();
after(server.stop);

const join = (...lists) => [...new Set(lists.flat())].sort();

/**
 * What should be where. On the server, an account is 'open', 'aside' or 'deleted'.
 * On a phone, an account's copy is 'inUse', 'private', 'unexplained' or 'spare'.
 */
class Model {
  accounts = {};
  phones = [{}, {}];

  list = state => Object.values(this.accounts).filter(it => it.state === state);

  endSessions = () => this.list('open').forEach(it => (it.sessions = []));

  add({id, email}) {
    this.accounts[id] = {id, email, state: 'open', names: [], sessions: []};
  }

  contact(copies) {
    for (const copy of Object.values(copies).filter(it => it.use !== 'inUse')) {
      const account = this.accounts[copy.id];
      if (account?.state === 'deleted') {
        delete copies[copy.id];
      } else if (copy.use !== 'private') {
        const wasSignedIn =
          account?.state === 'aside' && account.sessions.includes(copy.session);
        copy.use = !account || wasSignedIn ? 'spare' : 'private';
      }
    }
  }

  sync(copy) {
    const account = this.accounts[copy.id];
    if (account?.state === 'open' && account.sessions.includes(copy.session)) {
      account.names = copy.names = join(account.names, copy.names);
    } else {
      copy.use = 'unexplained';
    }
  }

  /** Gives the ids that should be offered. */
  signIn(copies, id, session, answer) {
    this.contact(copies);
    this.accounts[id].sessions.push(session);
    copies[id] = {names: [], ...copies[id], id, session, use: 'inUse', no: []};
    const offered = Object.values(copies).filter(
      it => it.use === 'spare' && !it.no.includes(id),
    );
    for (const copy of offered) {
      if (answer) {
        copies[id].names = join(copies[id].names, copy.names);
        delete copies[copy.id];
      } else if (answer === false) {
        copy.no.push(id);
      }
    }
    return offered.map(it => it.id).sort();
  }

  remove(account) {
    const brought = this.list('aside').filter(({names}) =>
      names.some(it => account.names.includes(it)),
    );
    for (const each of [account, ...brought]) {
      Object.assign(each, {state: 'deleted', names: []});
    }
  }
}

async function actOnPhone({model, random, step}, phone, copies) {
  const copy = Object.values(copies).find(it => it.use === 'inUse');
  const account = random.pick(model.list('open'));
  if (!copy && account && random.chance(0.8)) {
    const answer = random.pick([true, true, false, undefined]);
    await phone.signIn(account, answer);
    assert.deepEqual(
      phone.offered.sort(),
      model.signIn(copies, account.id, step, answer),
    );
    return;
  }
  const action = copy
    ? random.pick(['add', 'add', 'add', 'sync', 'sync', 'sync', 'leave', 'ask'])
    : 'ask';
  if (action === 'add') {
    await phone.addCustomer(`Customer ${step}`);
    copy.names = join(copy.names, `Customer ${step}`);
  } else if (action === 'sync') {
    await phone.sync();
    model.sync(copy);
  } else if (action === 'leave') {
    await phone.leave();
    copy.use = 'private';
  } else {
    await phone.ownership.checkAccounts();
    model.contact(copies);
  }
}

/** Each is given an open `account`, and a `free` address if there is one. */
const SERVER_ACTIONS = {
  signUp: async ({model, free}) =>
    free && model.add(await server.createAccount(free)),
  changeEmail: ({account, free}) =>
    free && server.changeEmail(account, (account.email = free)),
  async resetPassword({account}) {
    await server.resetPassword(account);
    account.sessions = [];
  },
  async letYearsPass({model}) {
    await server.letYearsPass();
    model.endSessions();
  },
  async remove({model, account}) {
    await server.deleteAccount(account);
    model.remove(account);
  },
  async claim({model, account}) {
    model.add(await server.claimAddress(account.email));
    account.state = 'aside';
  },
  async reopen({model, account, random}) {
    const aside = random.pick(model.list('aside'));
    if (aside) {
      await server.reopen(aside, account.email);
      Object.assign(aside, {state: 'open', email: account.email, sessions: []});
      account.state = 'aside';
    }
  },
  backUp: async ({model, backups}) =>
    backups.push([await server.backUp(), structuredClone(model.accounts)]),
  async restore({model, backups, random}) {
    const [backup, accounts] = random.pick(backups);
    const marked = random.chance(0.7);
    await server.restore(backup, {marked});
    model.accounts = structuredClone(accounts);
    if (marked) {
      model.endSessions();
    }
  },
};

function actOnServer(run) {
  const {model, random} = run;
  const open = model.list('open');
  const free = random.pick(
    ADDRESSES.filter(address => open.every(it => it.email !== address)),
  );
  const account = random.pick(open);
  const act = account
    ? random.pick(Object.values(SERVER_ACTIONS))
    : SERVER_ACTIONS.signUp;
  return act({...run, account, free});
}

const allRecords = server.db.selectFrom('records').selectAll().compile();

const listOwnedNames = async () =>
  (await server.db.executeQuery(allRecords)).rows
    .map(row => `${row.accountId} ${JSON.parse(row.body).name}`)
    .sort();

async function simulate(seed) {
  await server.restore(server.empty);
  const random = randomFrom(seed);
  const model = new Model();
  const phones = model.phones.map(() => new SharedPhone(server));
  const backups = [[server.empty, {}]];
  for (let step = 0; step < STEPS; step++) {
    const run = {model, random, step, backups};
    const turn = random.below(phones.length);
    const isIdle = model.list('open').length === 0;
    await (random.chance(isIdle ? 0.7 : 0.25)
      ? actOnServer(run)
      : actOnPhone(run, phones[turn], model.phones[turn]));
    const owned = Object.values(model.accounts).flatMap(({id, names}) =>
      names.map(name => `${id} ${name}`),
    );
    assert.deepEqual(await listOwnedNames(), owned.sort());
    phones.forEach((phone, place) => {
      for (const id of phone.files.keys()) {
        assert.deepEqual(
          phone.listNames({id}),
          model.phones[place][id]?.names ?? [],
        );
      }
    });
  }
  phones.forEach(phone => phone.close());
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
  test(`no record crosses accounts unasked, and only a deletion erases one (seed ${seed})`, () =>
    simulate(seed));
}
