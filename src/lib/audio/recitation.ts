import { showFailure, showNotice } from '@/lib/notices/notices';
import type { AyahId } from '@/lib/quran/structure';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import { ayahReciter, catalogue, reciterOrDefault } from './catalogue';
import { listening } from './listening';
import { player, usePlayer } from './player';
import { ayahOfTrack, ayahTrack } from './track';

async function recite(id: AyahId, reciterId: string) {
  const lookup = catalogue.load().then(({ reciters }) => {
    const wanted = reciterOrDefault(reciters, reciterId);
    return { wanted, reciter: ayahReciter(reciters, wanted) };
  });
  const started = await player.playWhenFound(lookup.then(({ reciter }) => ayahTrack(reciter, id)));
  const { wanted, reciter } = await lookup;
  if (started && reciter !== wanted) showNotice(listen.standIn(reciter));
}

/** Recites ayah by ayah from here on, by default in the preferred reciter's voice. */
export function playFromAyah(id: AyahId, reciterId = listening.get().preferredReciterId): void {
  recite(id, reciterId).catch(() =>
    showFailure(common.loadFailed, { label: common.retry, run: () => playFromAyah(id, reciterId) }),
  );
}

/** The ayah that the player is on, also while it is paused or reciting the basmala before it. */
export const useRecitedAyah = (): AyahId | undefined => usePlayer(({ track }) => ayahOfTrack(track));
