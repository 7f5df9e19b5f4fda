export interface Caption {
  title: string;
  artist: string;
}

export interface Media {
  url: string;
  caption: Caption;
  live: boolean;
  /** In seconds. */
  startAt: number;
}

/** After `changed`, `read` tells what. */
export type MediaEvent = 'changed' | 'ended' | 'failed';

export interface MediaReading {
  /** In seconds. */
  position: number;
  /** In seconds, or 0 while unknown. */
  duration: number;
  /** Stopped on purpose, as opposed to waiting for data. */
  paused: boolean;
}

/** A loudspeaker or a screen that plays one address at a time. */
export interface MediaOutput {
  /** Awaited before each `open`. */
  prepare(): Promise<void>;
  /** Replaces whatever was open, and plays. */
  open(media: Media, notify: (event: MediaEvent) => void): void;
  read(): MediaReading;
  play(): void;
  pause(): void;
  /** Stops the download too. */
  close(): void;
}

export interface AudioOutput extends MediaOutput {
  seek(seconds: number): void;
  /** Fetches the file that will be opened next. */
  prefetch(url: string): Promise<void>;
}
