import strings from 'localization/strings';

const TAKE_OVER = 'takeOver';

/** Time for a page that is closing to let go, and for one that is asked to. */
const CLOSING_MS = 2000;
const HANDOVER_MS = 8000;

const otherTabs = new BroadcastChannel(TAKE_OVER);

/** Loads the page anew, which also brings in an upgrade, and then asks the other tab to let go. */
export function takeOverFromOtherTab() {
  sessionStorage.setItem(TAKE_OVER, 'yes');
  window.location.reload();
}

/**
 * Browser SQLite opens in one tab only. The lock ends when the page does, so a tab that
 * is asked for it loads anew once `finishWriting` resolves, and queues behind the asker.
 */
export const holdTabLock = finishWriting =>
  new Promise((resolve, reject) => {
    const isTakingOver = Boolean(sessionStorage.getItem(TAKE_OVER));
    sessionStorage.removeItem(TAKE_OVER);
    const signal = AbortSignal.timeout(isTakingOver ? HANDOVER_MS : CLOSING_MS);
    const hold = () => {
      otherTabs.onmessage = () =>
        finishWriting().then(() => window.location.reload());
      return new Promise(() => resolve());
    };
    navigator.locks
      .request('database', {signal}, hold)
      .catch(() => reject(new Error(strings.startup.otherTab.title)));
    if (isTakingOver) {
      otherTabs.postMessage(null);
    }
  });
