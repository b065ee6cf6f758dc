import noop from 'lodash/noop';

let isLockHeld = false;

/** Takes a lock until the tab closes. Two tabs cannot share the browser's SQLite files. */
export function acquireTabLock(): Promise<void> {
  if (isLockHeld) {
    return Promise.resolve();
  }

  return new Promise((resolve, reject) => {
    void navigator.locks.request('chashni', { ifAvailable: true }, async (lock) => {
      if (!lock) {
        console.warn('The preview is open in another tab. Close that tab and retry.');
        reject(new Error('Another tab holds the database lock'));
        return;
      }
      isLockHeld = true;
      resolve();
      await new Promise(noop);
    });
  });
}
