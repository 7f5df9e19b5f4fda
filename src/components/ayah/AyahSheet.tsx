import { router } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AyahTafsir } from '@/components/quran/AyahTafsir';
import { ayahLabel } from '@/components/quran/placeLabels';
import { QuranPassage } from '@/components/quran/QuranPassage';
import { Await } from '@/components/ui/Await';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { ayahLink } from '@/lib/quran/links';
import { selectedAyah } from '@/lib/quran/reader/selection';
import { AYAH_COUNT, refOf, type AyahId } from '@/lib/quran/structure';
import { mushafText } from '@/lib/quran/text';
import { quran } from '@/strings/quran';
import { AyahActions } from './AyahActions';

export function AyahSheet({ id }: { id: AyahId }) {
  useEffect(() => {
    selectedAyah.setState(id);
    return () => selectedAyah.setState(undefined);
  }, [id]);

  const step = (label: string, to: AyahId) => (
    <Button
      label={label}
      disabled={to < 0 || to >= AYAH_COUNT}
      onPress={() => router.setParams({ ...refOf(to) })}
      style={layout.fill}
    />
  );
  const steps = (
    <View style={layout.row}>
      {step(quran.actions.previous, id - 1)}
      {step(quran.actions.next, id + 1)}
    </View>
  );

  return (
    <Sheet title={ayahLabel(id)} parent={ayahLink(id)} footer={steps} contentKey={id}>
      <Await resource={mushafText}>
        {(text) => (
          <>
            <AyahActions id={id} text={text} />
            <View>
              <QuranPassage first={id} />
              <AyahTafsir id={id} />
            </View>
          </>
        )}
      </Await>
    </Sheet>
  );
}
