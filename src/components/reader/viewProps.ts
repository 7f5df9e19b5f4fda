import type { LineTouch } from '@/components/quran/QuranLine';
import type { Mark } from '@/components/quran/RunMarks';
import type { Visit } from '@/lib/quran/reader/visit';
import type { AyahId } from '@/lib/quran/structure';

/** What the reader gives each of its views. */
export interface ViewProps {
  visit: Visit;
  /** The width available to a line. */
  width: number;
  /** A first guess, until the view has measured itself. */
  height: number;
  marks: readonly Mark[];
  touch: LineTouch;
  recitedAyah: AyahId | undefined;
  /** Whether keys are the reader's to answer. */
  focused: boolean;
}
