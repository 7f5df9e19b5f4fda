import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/components/ui/goBack';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playFromAyah } from '@/lib/audio/recitation';
import { copyText } from '@/lib/device/clipboard';
import { haptics } from '@/lib/device/haptics';
import { shareText } from '@/lib/device/shareText';
import { ayahLink, ayahQuery } from '@/lib/quran/links';
import { addBookmark, bookmarks, isSameAyah, removeSaved } from '@/lib/quran/places';
import { quotation } from '@/lib/quran/quotation';
import { refOf, type AyahId } from '@/lib/quran/structure';
import type { MushafText } from '@/lib/quran/words';
import { useStored } from '@/lib/storage/useStored';
import { quran } from '@/strings/quran';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

function Action({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const colors = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors.card, borderColor: colors.outline }]}
      pressedStyle={{ backgroundColor: colors.actionTint }}
    >
      <Icon name={icon} size={20} tone="action" />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function AyahActions({ id, text }: { id: AyahId; text: MushafText }) {
  const ref = refOf(id);
  const bookmark = useStored(bookmarks, (saved) => saved.find((each) => isSameAyah(each, ref)));
  const labels = quran.actions;

  function toggleBookmark() {
    if (bookmark) return void removeSaved(bookmarks, bookmark);
    addBookmark(ref, new Date());
    haptics.success();
  }

  function play() {
    playFromAyah(id);
    goBack(ayahLink(id));
  }

  return (
    <View style={styles.actions}>
      <Action
        icon={bookmark ? 'bookmark' : 'bookmark-outline'}
        label={bookmark ? labels.removeBookmark : labels.bookmark}
        onPress={toggleBookmark}
      />
      <Action icon="headset-outline" label={labels.play} onPress={play} />
      <Action
        icon="reader-outline"
        label={labels.wordByWord}
        onPress={() => router.replace(`/words/${ref.surah}?ayah=${ref.ayah}`)}
      />
      <Action icon="copy-outline" label={labels.copy} onPress={() => void copyText(quotation(text, id))} />
      <Action
        icon="share-social-outline"
        label={labels.shareText}
        onPress={() => void shareText(quotation(text, id))}
      />
      <Action
        icon="image-outline"
        label={labels.shareImage}
        onPress={() => router.replace(`/sheet/ayah-image?${ayahQuery(id)}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap[8] },
  action: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: gap[8],
    paddingBottom: gap[4],
    borderWidth: 1,
    borderRadius: corner.card,
  },
});
