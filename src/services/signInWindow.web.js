export const CLIENT = 'browser';

/** Leaves the app. It starts again at the return address. */
export async function openSignInWindow(url) {
  window.location.assign(url);
  return null;
}
