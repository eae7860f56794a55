const NOTICE_DELAY_MS = 1000;

/** Resolves once no other tab runs the app: SQLite's browser build cannot share its files. */
export function waitUntilOnlyTab(): Promise<void> {
  const notice = Object.assign(document.createElement('p'), {
    className: 'tab-notice',
    textContent: 'Hubmile is open in another tab. Close it, or use a private window as a second device.',
  });
  const noticeTimer = setTimeout(() => document.body.prepend(notice), NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    void navigator.locks.request('hubmile.tab', () => {
      clearTimeout(noticeTimer);
      notice.remove();
      resolve();
      // The lock is held until the page closes.
      return new Promise<never>(() => undefined);
    });
  });
}
