// The account's forms call the server through this, so that no password passes
// through the store.

let api = null;

/** The running session registers its API here. */
export function setAccountApi(sessionApi) {
  api = sessionApi;
}

export const getAccountApi = () => api;
