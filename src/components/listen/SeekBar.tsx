import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { clockTime } from '@/lib/audio/clockTime';
import { player } from '@/lib/audio/player';
import { listen } from '@/strings/listen';

export function SeekBar() {
  const position = useStore(player.progress, (progress) => Math.floor(progress.position));
  const duration = useStore(player.progress, (progress) => Math.round(progress.duration));
  // While a finger is on the thumb, playback must not move it.
  const [drag, setDrag] = useState<{ from: number; to: number }>();

  function release(seconds: number) {
    player.seek(seconds);
    setDrag(undefined);
  }

  return (
    <View>
      <Slider
        label={listen.player.position}
        aria-valuetext={clockTime(position)}
        minimumValue={0}
        maximumValue={Math.max(1, duration)}
        // Without a step, Android divides even a two-hour surah into 128.
        step={1}
        value={drag?.from ?? position}
        disabled={duration === 0}
        onSlidingStart={() => setDrag({ from: position, to: position })}
        // A screen reader changes the value without sliding.
        onValueChange={(to) => (drag ? setDrag({ ...drag, to }) : player.seek(to))}
        onSlidingComplete={release}
      />
      <View style={styles.times}>
        <Text testID="elapsed" variant="caption" tone="textSecondary">
          {clockTime(drag?.to ?? position)}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {clockTime(duration)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: 'row', justifyContent: 'space-between' } });
