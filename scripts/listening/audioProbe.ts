import type { Page } from '@playwright/test';

/** A file that the browser really played. Times are on the page's clock, in milliseconds. */
interface Heard {
  /** As the lock screen would show it. */
  title: string | undefined;
  /** When its first sample was due, judged by its first progress. */
  startedAt: number;
  endedAt?: number;
}

interface Probe {
  heard: Heard[];
  elements: (HTMLAudioElement & { reported: number })[];
  seeks: number[];
}

declare const audioProbe: Probe;

/** Watches the audio elements that the page makes, which are never in its document. */
export async function probeAudio(page: Page) {
  await page.addInitScript(() => {
    const probe: Probe = { heard: [], elements: [], seeks: [] };
    class ProbedAudio extends Audio {
      reported = 0;

      constructor(source?: string) {
        super(source);
        probe.elements.push(this);
        this.addEventListener('seeking', () => probe.seeks.push(this.currentTime));
        let heard: Heard | undefined;
        this.addEventListener('timeupdate', () => {
          this.reported = this.currentTime;
          if (this.currentTime === 0) return;
          if (!heard) {
            const startedAt = performance.now() - this.currentTime * 1000;
            probe.heard.push((heard = { title: navigator.mediaSession.metadata?.title, startedAt }));
          }
          if (this.ended) heard.endedAt ??= performance.now();
        });
      }
    }
    Object.assign(window, { Audio: ProbedAudio, audioProbe: probe });
  });

  return {
    heard: () => page.evaluate(() => audioProbe.heard),
    /** The whole second that each seek went to. */
    soughtTo: () => page.evaluate(() => audioProbe.seeks.map(Math.floor)),
    /** The last reported position, in seconds, of each element that is not paused. */
    sounding: () =>
      page.evaluate(() => audioProbe.elements.filter(({ paused }) => !paused).map(({ reported }) => reported)),
  };
}
