import { useStore } from 'zustand';
import { player, usePlayer } from '@/lib/audio/player';
import { isRunning } from '@/lib/audio/stream';
import { hasContent, readContent } from '@/lib/content/files';
import { resourceFamily } from '@/lib/content/resource';
import { useResource } from '@/lib/content/useResource';
import type { AyahId } from '@/lib/quran/structure';
import { spreadOver, wordAt } from './recitedWord';
import { TIMED_FOLDERS, timedFolderOf, timingsFileOf } from './timedRecordings';

/** By ayah, when each word starts in milliseconds. Null where the source miscounts the words. */
const timingsIn = resourceFamily((file: string) => readContent<(number[] | null)[]>(file), TIMED_FOLDERS.length);

interface RecitedWord {
  /** Given only while the ayah is being recited. */
  word: number | undefined;
  /** Why the word is an estimate, if it is. */
  approximate: 'untimed' | 'notInBuild' | undefined;
}

export function useRecitedWord(id: AyahId, words: readonly string[]): RecitedWord {
  const track = usePlayer(({ track }) => (track && 'ayah' in track && track.ayah === id ? track : undefined));
  const reciting = usePlayer(({ status }) => track?.kind === 'ayah' && isRunning(status));
  const durationMs = useStore(player.progress, ({ duration }) => Math.round(duration * 1000));

  const folder = track && timedFolderOf(track.reciter);
  const file = folder && timingsFileOf(folder);
  const bundled = file !== undefined && hasContent(file);
  const timings = useResource(bundled ? timingsIn(file) : undefined);
  const loading = bundled && !timings.value && !timings.failed;
  const published = timings.value?.[id];

  const starts = published ?? spreadOver(words, durationMs);
  const following = reciting && !loading && durationMs > 0;
  const word = useStore(player.progress, ({ position }) => (following ? wordAt(starts, position) : undefined));

  if (!track || published || loading) return { word, approximate: undefined };
  return { word, approximate: file && !bundled ? 'notInBuild' : 'untimed' };
}
