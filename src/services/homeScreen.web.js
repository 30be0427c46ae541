const DECLINED = 'installDeclined';

// Chromium says so at a time of its own, and never inside the installed app.
const installable = new Promise(resolve =>
  window.addEventListener('beforeinstallprompt', event =>
    resolve(() => event.prompt()),
  ),
);

/**
 * Resolves with `{install, decline}` where the browser may clear the records and
 * installing would keep them, or else with null. Safari has no `install` for a page to call.
 */
export async function readInstallOffer() {
  const install = navigator.standalone === false ? null : await installable;
  return localStorage.getItem(DECLINED) || (await navigator.storage.persisted())
    ? null
    : {install, decline: () => localStorage.setItem(DECLINED, 'true')};
}
