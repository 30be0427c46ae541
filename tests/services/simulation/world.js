import {AsyncLocalStorage} from 'node:async_hooks';
import {copyFileSync} from 'node:fs';
import {createAccount} from '../../../server/accounts/accounts.js';
import {startSession} from '../../../server/accounts/sessions.js';
import {buildApp} from '../../../server/app.js';
import {openDatabase} from '../../../server/database/open.js';
import {getSqliteFile} from '../../../server/database/sqlite.js';
import {readSettings} from '../../../server/settings.js';
import {startNewEpoch} from '../../../server/sync/epoch.js';
import {pruneSyncData} from '../../../server/sync/pruning.js';
import {newFolder, removeFolder} from '../../support/serverProcess.js';

const YEAR = 365 * 24 * 3600_000;

const clockError = new AsyncLocalStorage();
const realNow = Date.now;
let skipped = 0;
Date.now = () => realNow() + skipped + (clockError.getStore() ?? 0);

/** Runs work, and all that it awaits, on a clock that is off by `ms`. */
export const onClock = (ms, work) => clockError.run(ms, work);

/** The real server with one account. It restarts to be backed up or restored. */
export async function startRestorableServer(t) {
  const settings = readSettings({DATA_DIR: newFolder()});
  const file = getSqliteFile(settings);
  let db;
  let app;
  async function start() {
    db = await openDatabase(settings);
    app = await buildApp({settings, db});
  }
  async function stop() {
    await app.close();
    await db.destroy();
  }
  async function copyWhileStopped(from, to) {
    await stop();
    copyFileSync(from, to);
    await start();
  }
  const renewSession = () =>
    db.updateTable('sessions').set({issuedAt: Date.now()}).execute();
  skipped = 0;
  await start();
  t.after(() => stop().then(() => removeFolder(settings.dataDir)));
  const account = await createAccount(db, {
    email: 'tester@example.com',
    password: 'unused',
  });
  return {
    session: await startSession(db, account.id),
    // Started here and not lazily, so that it runs on the server's own clock.
    inject: request =>
      onClock(0, () => app.inject(request).then(response => response)),
    backUp: () => copyWhileStopped(file, `${file}.backup`),
    async restore() {
      await copyWhileStopped(`${file}.backup`, file);
      await startNewEpoch(db);
      await renewSession();
    },
    async passYears(years) {
      skipped += years * YEAR;
      await pruneSyncData(db);
      await renewSession();
    },
  };
}

/**
 * An axios adapter that drops requests, loses replies, delivers requests late,
 * and lets the tester work (`meanwhile`) while one is under way.
 */
export function faultyWire(server, random) {
  const late = [];
  let odds = 0.1;
  const deliver = ({method, url, headers, data}) =>
    server.inject({
      method,
      url,
      headers: headers.toJSON(),
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
    });
  const wire = {
    async adapter(config) {
      if (late.length > 0 && random.chance(0.2)) {
        await deliver(late.shift());
      }
      if (random.chance(odds)) {
        late.push(...(random.chance(0.5) ? [config] : []));
        throw new Error('The request was dropped');
      }
      const response = await deliver(config);
      if (response.statusCode !== 200) {
        throw Object.assign(new Error(), {
          config,
          response: {status: response.statusCode, data: response.json()},
        });
      }
      if (random.chance(odds)) {
        await wire.meanwhile();
      }
      if (random.chance(odds)) {
        throw new Error('The reply was lost');
      }
      return {
        status: 200,
        data: response.body,
        headers: response.headers,
        config,
      };
    },

    deliverLate: () => Promise.all(late.splice(0).map(deliver)),

    async mend() {
      odds = 0;
      await wire.deliverLate();
    },
  };
  return wire;
}
