import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { player } from '@/lib/audio/player';
import { playFromAyah } from '@/lib/audio/recitation';
import type { Track } from '@/lib/audio/track';
import { surahByNumber } from '@/lib/quran/structure';
import { listen } from '@/strings/listen';

const OPTIONS = (['off', 'ayah', 'surah'] as const).map((value) => ({ value, label: listen.player.repeats[value] }));

export function RepeatChoice({ track }: { track: Track }) {
  const repeat = useStore(player.repeat);
  const options = OPTIONS.filter(({ value }) => value !== 'ayah' || track.kind !== 'surah');
  return (
    <Card padded title={listen.player.repeat}>
      <Segments label={listen.player.repeat} options={options} value={repeat} onChange={player.setRepeat} />
      {track.kind === 'surah' && (
        <>
          <Text variant="caption" tone="textSecondary">
            {listen.player.wholeSurahNote}
          </Text>
          <Button
            label={listen.player.playByAyah}
            onPress={() => playFromAyah(surahByNumber(track.surah).firstAyah, track.reciter.id)}
          />
        </>
      )}
    </Card>
  );
}
