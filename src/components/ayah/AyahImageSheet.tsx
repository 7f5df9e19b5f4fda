import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ayahLabel } from '@/components/quran/placeLabels';
import { SetPassage } from '@/components/quran/QuranPassage';
import { Await } from '@/components/ui/Await';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { captureImage } from '@/lib/device/captureImage';
import { shareFile } from '@/lib/device/shareFile';
import { showFailure } from '@/lib/notices/notices';
import { ayahLink } from '@/lib/quran/links';
import { refOf, type AyahId } from '@/lib/quran/structure';
import { measuredMushaf } from '@/lib/quran/typeset/loadMushaf';
import { firstWordOf, type Mushaf } from '@/lib/quran/typeset/mushaf';
import { quran } from '@/strings/quran';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';

const WIDEST_CARD = 520;
const MARGIN = gap[12];
const PADDING = gap[20];

/** A longer ayah gets more words to a line, which keeps the card near the shape of a page. */
function lineLengthInEm(mushaf: Mushaf, id: AyahId): number {
  const words = firstWordOf(mushaf, id + 1) - firstWordOf(mushaf, id);
  return Math.min(18, 9 + words / 8);
}

export function AyahImageSheet({ id }: { id: AyahId }) {
  const colors = useTheme();
  const card = useRef<View>(null);
  const [busy, setBusy] = useState(false);
  const cardWidth = Math.min(useWindowDimensions().width - 2 * size.pageMargin, WIDEST_CARD);
  const width = cardWidth - 2 * (MARGIN + PADDING + 1);

  function share() {
    if (!card.current) return;
    const { surah, ayah } = refOf(id);
    setBusy(true);
    captureImage(card.current)
      .then((uri) => shareFile({ name: `ayah-${surah}-${ayah}.png`, mimeType: 'image/png', content: { uri } }))
      .catch(() => showFailure(quran.actions.imageFailed))
      .finally(() => setBusy(false));
  }

  return (
    <Sheet
      title={quran.actions.imageTitle}
      parent={ayahLink(id)}
      footer={<Button kind="filled" label={quran.actions.sendImage} disabled={busy} onPress={share} />}
    >
      <Await resource={measuredMushaf}>
        {(mushaf) => (
          <View
            ref={card}
            collapsable={false}
            testID="share-card"
            style={[styles.card, { width: cardWidth, backgroundColor: colors.card }]}
          >
            <View style={[styles.frame, { borderColor: colors.current }]}>
              <SetPassage
                typesetting={{ mushaf, width, fontSize: Math.floor(width / lineLengthInEm(mushaf, id)) }}
                first={id}
              />
              <Text variant="secondary" tone="currentText" align="center">
                {ayahLabel(id)}
              </Text>
            </View>
          </View>
        )}
      </Await>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', padding: MARGIN },
  frame: { gap: gap[12], padding: PADDING, paddingTop: gap[24], borderWidth: 1, borderRadius: corner.large },
});
