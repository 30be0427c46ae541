import assert from 'node:assert/strict';
import {test} from 'node:test';
import axios from 'axios';
import {accountEndpoints} from 'http/accountEndpoints';
import {createClient} from 'http/client';
import {serve} from '../support/server.js';
import {enter, PASSWORD, readEnding} from '../support/signUp.js';

const CHANGE = {password: PASSWORD, newPassword: 'the new password'};

/** A signed-in app, on a line that loses the answers to its first `losses` changes. */
async function connect(t, losses) {
  const {url, signUp} = await serve(t);
  const {session} = await signUp();
  const line = {isDown: false};
  const onRefused = t.mock.fn();
  async function adapter(config) {
    assert.ok(!line.isDown);
    const answer = axios.getAdapter('http')(config);
    if (config.url.startsWith('/account/') && losses-- > 0) {
      await Promise.allSettled([answer]);
      throw new Error('The answer was lost');
    }
    return answer;
  }
  const options = {baseURL: url, proxy: false, session, adapter, onRefused};
  const api = accountEndpoints(createClient(options));
  return {url, session, api, line, onRefused};
}

test('Change password finds out that it worked', async t => {
  const {url, api, session} = await connect(t, 1);
  await api.changePassword(CHANGE);
  const {email} = session.account;
  assert.ok((await enter(url, 'sign-in', email, CHANGE.newPassword)).token);
});

test('with no answer it is not known, with no connection it is, and trying again works', async t => {
  const {api, line} = await connect(t, 2);
  line.isDown = true;
  await assert.rejects(api.changePassword(CHANGE), /cannot be reached/);
  line.isDown = false;
  await assert.rejects(api.changePassword(CHANGE), {title: /^Not known/});
  await api.changePassword(CHANGE);
});

test('Delete account finds out that it worked, as the end of the session', async t => {
  const {url, api, session, onRefused} = await connect(t, 1);
  await assert.rejects(api.deleteAccount({password: PASSWORD}), {status: 401});
  assert.equal(onRefused.mock.callCount(), 1);
  assert.equal(await readEnding(url, session), 'deleted');
});
