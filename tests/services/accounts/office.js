import Database from 'better-sqlite3';
import {accountEndpoints} from 'http/accountEndpoints';
import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import {sql} from 'kysely';
import {createOwnership} from 'services/ownership';
import {saveRecord} from 'services/storage/edits';
import {syncOnce} from 'services/sync/syncOnce';
import {
  changeEmail,
  findAccount,
  insertAccount,
  setPassword,
} from '../../../server/accounts/accounts.js';
import {deleteAccount} from '../../../server/accounts/deletion.js';
import {pruneExpired} from '../../../server/accounts/pruning.js';
import {markRestored} from '../../../server/accounts/restored.js';
import {startSession} from '../../../server/accounts/sessions.js';
import {
  claimAddress,
  reopenAccount,
} from '../../../server/accounts/setAside.js';
import {buildApp} from '../../../server/app.js';
import {openDatabase} from '../../../server/database/open.js';
import {readSettings} from '../../../server/settings.js';
import {openPhoneDatabase} from '../../support/phone.js';
import {aCustomer} from '../../support/samples.js';
import {newFolder, removeFolder} from '../../support/serverProcess.js';

const toNames = rows => rows.map(row => JSON.parse(row.body).name).sort();

/** The real server, without the sockets and password hashing that would make a seed slow. */
export async function startOfficeServer() {
  const settings = readSettings({DATA_DIR: newFolder(), LOG_LEVEL: 'error'});
  const db = await openDatabase(settings);
  await sql`PRAGMA synchronous = OFF`.execute(db);
  const app = await buildApp({settings, db});
  const others = (await db.introspection.getTables()).map(it => it.name);
  const tables = [...new Set(['accounts', ...others])];
  let requests = 0;

  const backUp = () =>
    Promise.all(tables.map(name => db.selectFrom(name).selectAll().execute()));

  async function restore(backup, {marked = true} = {}) {
    for (const name of tables.toReversed()) {
      await db.deleteFrom(name).execute();
    }
    for (const [place, rows] of backup.entries()) {
      for (const row of rows) {
        await db.insertInto(tables[place]).values(row).execute();
      }
    }
    await (marked && markRestored(db));
  }

  /** For axios. Each request has an address of its own, to stay under the rate limits. */
  async function adapter(config) {
    const {method, url, headers, data} = config;
    requests += 1;
    const {statusCode: status, body} = await app.inject({
      method,
      url,
      headers: headers.toJSON(),
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
      remoteAddress: `127.0.${requests % 251}.${requests % 241}`,
    });
    const response = {status, data: body && JSON.parse(body), config};
    return status < 400 ? response : Promise.reject({config, response});
  }

  const empty = await backUp();
  return {
    db,
    adapter,
    backUp,
    restore,
    empty,
    async stop() {
      await app.close();
      await db.destroy();
      removeFolder(settings.dataDir);
    },
    createAccount: email => insertAccount(db, {email, passwordHash: ''}),
    changeEmail: ({id}, email) => changeEmail(app.context, id, email),
    resetPassword: account => setPassword(db, account, ''),
    deleteAccount: ({id}) => deleteAccount(db, id),
    claimAddress: async email => claimAddress(db, await findAccount(db, email)),
    reopen: async ({id}, email) =>
      reopenAccount(db, id, await findAccount(db, email)),
    async letYearsPass() {
      await db.updateTable('sessions').set({issuedAt: 1}).execute();
      await db.updateTable('allowances').set({expiresAt: 1}).execute();
      await pruneExpired(db);
    },
    listNames: async ({id}) =>
      toNames(
        await db
          .selectFrom('records')
          .select('body')
          .where('type', '=', 'customer')
          .where('accountId', '=', id)
          .execute(),
      ),
  };
}

const blankFile = (await openPhoneDatabase()).sqlite.serialize();

/** A phone that several accounts use in turn. It calls the services as the session's saga does. */
export class SharedPhone {
  secrets = new Map();
  files = new Map();
  /** The ids of the accounts whose records were offered at the last sign-in. */
  offered = [];
  session = null;

  constructor(server) {
    this.server = server;
    const keychain = {
      readSecret: async name => JSON.parse(this.secrets.get(name) ?? null),
      writeSecret: async (name, value) =>
        this.secrets.set(name, JSON.stringify(value)),
    };
    this.ownership = createOwnership(keychain, {
      openAccount: id => this.open(id),
      readEnding: ({id, token}) =>
        accountEndpoints(this.connect({token})).readEnding(id),
      askToBring: ({id}) => this.offered.push(id) && this.answer,
      beforeErase() {},
    });
  }

  connect = session =>
    createClient({
      session,
      adapter: config => this.server.adapter(config),
      onRenewed: renewed => Object.assign(session, renewed),
      onRefused() {},
    });

  async open(id) {
    if (!this.files.has(id)) {
      this.files.set(id, await openPhoneDatabase(id, new Database(blankFile)));
    }
    return this.files.get(id);
  }

  /** `answer` is the tester's, to any offer of records. */
  async signIn({id}, answer) {
    Object.assign(this, {answer, offered: []});
    this.session = await startSession(this.server.db, id);
    this.db = await this.open(id);
    await this.ownership.checkAccounts();
    await this.ownership.enter(this.db, this.session.account);
  }

  async leave(reason = 'signedOut') {
    await this.ownership.leave(this.session, reason);
    this.session = null;
  }

  addCustomer = name => saveRecord(this.db, 'customer', aCustomer({name}));

  async sync() {
    const api = endpoints(this.connect(this.session), 'shared');
    await syncOnce({db: this.db, api}).catch(error =>
      error.status === 401 ? this.leave('refused') : Promise.reject(error),
    );
  }

  /** The app starts with a signal. */
  async launch() {
    await (this.session && this.sync());
    await this.ownership.checkAccounts();
  }

  listNames = ({id}) =>
    toNames(
      this.files.get(id)?.sqlite.prepare('SELECT body FROM customers').all() ??
        [],
    );

  close = () => this.files.forEach(db => db.sqlite.close());
}
