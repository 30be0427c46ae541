/** Every call that the app makes. Each resolves with the answer's body. */
export const endpoints = client => ({
  health: () => client.get('/health'),
  startSession: proof => client.post('/session', proof),
  readSession: () => client.get('/session'),
  endSession: () => client.delete('/session', {final: true}),
  mailVerification: () => client.post('/account/verification', {}),
});
