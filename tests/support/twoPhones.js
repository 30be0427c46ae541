import assert from 'node:assert/strict';
import axios from 'axios';
import {openPhone, storeWorld, versionsOn} from './phone.js';
import {serveWithMail, until} from './server.js';

const overHttp = axios.getAdapter('http');

export const NOTHING_WAITS = {
  pending: 0,
  attention: 0,
  sending: 0,
  changes: 0,
  emails: 0,
  failedEmails: 0,
};

/** A phone that lists its `requests`. Its `afterAnswer` runs once the server has acted. */
export async function openWatchedPhone(server, session, name) {
  const wire = {requests: []};
  async function adapter(config) {
    wire.requests.push(`${config.method} ${config.url.split('?')[0]}`);
    const response = await overHttp(config);
    await wire.afterAnswer?.(config, response);
    return response;
  }
  const phone = await openPhone(session, name, {baseURL: server.url, adapter});
  return Object.assign(wire, phone);
}

/** Two phones, `a` and `b`, that share one `world` through the real server. */
export async function twoPhones(t, {fields, verified = true, settings} = {}) {
  const server = await serveWithMail(t, settings);
  const tester = await server.signUp(undefined, {verified});
  await until(() => server.smtp.received.pop());
  const [a, b] = await Promise.all(
    ['a', 'b'].map(name => openWatchedPhone(server, tester.session, name)),
  );
  const world = await storeWorld(a.db, fields);
  const settle = async () => {
    for (const phone of [a, b, a, b]) {
      await phone.sync();
    }
    assert.deepEqual(versionsOn(a.db), versionsOn(b.db));
  };
  await settle();
  return {server, tester, a, b, world, settle};
}

export function loseReplyOnce(phone, path) {
  phone.afterAnswer = ({method, url}) => {
    if (method === 'post' && url.includes(path)) {
      phone.afterAnswer = null;
      throw new Error('The reply was lost');
    }
  };
}
