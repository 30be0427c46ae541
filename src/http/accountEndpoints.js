/** The calls for signing in and out, and for the account itself. */
export const accountEndpoints = client => ({
  health: () => client.get('/health'),
  startSession: proof => client.post('/session', proof),
  readSession: () => client.get('/session'),
  // It is sent after the session's other requests have been aborted.
  endSession: () =>
    client.delete('/session', {
      final: true,
      signal: new AbortController().signal,
    }),
  mailVerification: () => client.post('/account/verification', {}),
  changeEmail: values => client.post('/account/email', values),
  changePassword: values => client.post('/account/password', values),
  deleteAccount: values => client.post('/account/deletion', values),
});
