import strings from 'localization/strings';

/** For a change that is safe to repeat: an answer that is lost is asked for again. */
async function postChange(client, url, values) {
  // With no connection at all, it is certain that nothing has changed.
  await client.get('/session');
  for (let tries = 0; tries < 2; tries++) {
    try {
      return await client.post(url, values);
    } catch (error) {
      if (error.status < 500) {
        throw error;
      }
    }
  }
  const {title, text} = strings.account.notKnown;
  throw Object.assign(new Error(text), {title});
}

/** The calls for signing in and out, and for the account itself. */
export const accountEndpoints = client => ({
  health: () => client.get('/health'),
  startSession: proof => client.post('/session', proof),
  readSession: () => client.get('/session'),
  readEnding: id => client.get(`/session/ending?accountId=${id}`),
  // It is sent after the session's other requests have been aborted.
  endSession: () =>
    client.delete('/session', {
      final: true,
      signal: new AbortController().signal,
    }),
  mailVerification: () => client.post('/account/verification', {}),
  changeEmail: values => postChange(client, '/account/email', values),
  changePassword: values => postChange(client, '/account/password', values),
  deleteAccount: values => postChange(client, '/account/deletion', values),
});
