import { useEffect } from 'react';
import { Transport } from '@/components/listen/Transport';
import { transportAction } from '@/components/listen/transportAction';
import { Await } from '@/components/ui/Await';
import { Screen } from '@/components/ui/Screen';
import { player, usePlayer } from '@/lib/audio/player';
import { playFromAyah } from '@/lib/audio/recitation';
import { isRunning } from '@/lib/audio/stream';
import { ayahOfTrack, ayahTrack } from '@/lib/audio/track';
import { itemAt } from '@/lib/content/itemAt';
import { ayahLink } from '@/lib/quran/links';
import { citation } from '@/lib/quran/quotation';
import { AYAH_COUNT, refOf, type AyahId } from '@/lib/quran/structure';
import { mushafText } from '@/lib/quran/text';
import { surahPhrases } from '@/lib/wordByWord/phrases';
import { common } from '@/strings/common';
import { wordByWord } from '@/strings/wordByWord';
import { AyahWords } from './AyahWords';

/** Calls `show` when the recitation moves on from `id` to another ayah. */
function followRecitation(id: AyahId, show: (id: AyahId) => void) {
  return player.state.subscribe((now, before) => {
    const next = ayahOfTrack(now.track);
    if (ayahOfTrack(before.track) === id && next !== undefined && next !== id) show(next);
  });
}

export function WordsScreen({ id, show }: { id: AyahId; show: (id: AyahId) => void }) {
  const { surah, ayah } = refOf(id);
  const status = usePlayer((state) => (ayahOfTrack(state.track) === id ? state.status : undefined));
  useEffect(() => followRecitation(id, show), [id, show]);

  function go(step: -1 | 1) {
    const { track } = player.state.getState();
    if (status && isRunning(status) && track && 'reciter' in track) player.play(ayahTrack(track.reciter, id + step));
    else show(id + step);
  }

  const start = { icon: 'play', label: wordByWord.play, onPress: () => playFromAyah(id) } as const;
  const steps = { can: (step: number) => id + step >= 0 && id + step < AYAH_COUNT, go };
  return (
    <Screen
      title={common.facts(wordByWord.title, citation(id))}
      parent={ayahLink(id)}
      scrolls={false}
      footer={<Transport main={status ? transportAction(status) : start} steps={steps} />}
    >
      <Await resource={mushafText}>
        {(text) => (
          <Await resource={surahPhrases(surah)}>
            {(ayat) => <AyahWords key={id} id={id} text={itemAt(text, id)} phrases={itemAt(ayat, ayah - 1)} />}
          </Await>
        )}
      </Await>
    </Screen>
  );
}
