const READ_AFTER_MS = 10_000;

/** Times the open pages, and reports each that is left after ten seconds or more. */
export function createPageTimer(onRead: (page: number) => void) {
  const openFor = new Map<number, number>();
  let runningSince: number | undefined;

  function accrue(now: number) {
    if (runningSince === undefined) return;
    for (const [page, ms] of openFor) openFor.set(page, ms + now - runningSince);
    runningSince = now;
  }

  function reportIfRead(page: number) {
    if ((openFor.get(page) ?? 0) < READ_AFTER_MS) return;
    openFor.set(page, 0);
    onRead(page);
  }

  return {
    show(pages: readonly number[], now: number) {
      accrue(now);
      for (const page of [...openFor.keys()].filter((open) => !pages.includes(open))) {
        reportIfRead(page);
        openFor.delete(page);
      }
      for (const page of pages) openFor.set(page, openFor.get(page) ?? 0);
    },

    resume(now: number) {
      runningSince ??= now;
    },

    /** Leaving the reader or the app leaves its pages too, since the app may never come back. */
    pause(now: number) {
      accrue(now);
      runningSince = undefined;
      [...openFor.keys()].forEach(reportIfRead);
    },
  };
}
