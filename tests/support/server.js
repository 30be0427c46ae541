import {describe} from 'node:test';
import {TYPE_NAMES} from '../../domain/index.js';
import {buildApp} from '../../server/app.js';
import {openDatabase} from '../../server/database/open.js';
import {readSettings} from '../../server/settings.js';
import {newPostgresUrl} from './postgres.js';
import {newFolder, removeFolder} from './serverProcess.js';
import {call, enter, submitPage} from './signUp.js';
import {linkIn, startSmtp} from './smtp.js';

/** The real server inside the test's process, on loopback, until the test ends. */
export async function serve(t, variables = {}) {
  const env = {DATA_DIR: newFolder(), LOG_LEVEL: 'error', ...variables};
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  const app = await buildApp({settings, db});
  const url = await app.listen({host: '127.0.0.1', port: 0});
  t.after(async () => {
    await app.close();
    await db.destroy();
    removeFolder(env.DATA_DIR);
  });

  /** A signed-up tester, with the calls that a phone makes. */
  async function signUp(email, {verified = false} = {}) {
    const session = await enter(url, 'sign-up', email);
    const {token, account} = session;
    if (verified) {
      await db
        .updateTable('accounts')
        .set({verifiedAt: 1})
        .where('id', '=', account.id)
        .execute();
    }
    const post = (path, body, headers) =>
      call(url + path, {method: 'POST', token, body, headers});
    return {
      ...session,
      session,
      post,
      push: (changes, {since = 0, from = 'phone', headers} = {}) =>
        post(
          `/sync?since=${since}`,
          {changes},
          {'x-device-id': from, ...headers},
        ),
      pull: (since = 0, headers) =>
        call(`${url}/sync?since=${since}&types=${TYPE_NAMES}`, {
          token,
          headers,
        }),
    };
  }

  return {url, db, env, context: app.context, signUp};
}

export async function serveWithMail(t, variables) {
  const smtp = await startSmtp();
  const server = await serve(t, {...smtp.settings, ...variables});
  t.after(smtp.stop);

  /** The link to a page that an address has been mailed last, once there is one. */
  async function readLink(page, email, since = 0) {
    const find = () =>
      smtp.received
        .slice(since)
        .findLast(
          mail =>
            mail.recipients[0] === email && mail.text.includes(`/${page}?`),
        );
    await until(find);
    return linkIn(find()).replace('localhost', '127.0.0.1');
  }

  async function requestReset(email) {
    const since = smtp.received.length;
    await submitPage(server.url, 'forgot', {email});
    return readLink('reset', email, since);
  }

  return {...server, smtp, readLink, requestReset};
}

/** Runs a suite on each database. `fresh()` gives the settings for an empty one. */
export function onBothDatabases(name, suite) {
  describe(`${name}, on SQLite`, () =>
    suite(async () => ({DATA_DIR: newFolder()})));
  describe(`${name}, on PostgreSQL`, () =>
    suite(async () => ({DATABASE_URL: await newPostgresUrl()})));
}

export async function until(condition) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries > 1000) {
      throw new Error(`Never came true: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
}
