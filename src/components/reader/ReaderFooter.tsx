import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { BACKWARD, ONWARD } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/time/useToday';
import { useDailyProgress } from '@/lib/tracking/useDailyProgress';
import { quran } from '@/strings/quran';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';

type OnTurn = (by: number) => void;

function Controls({ onTurn }: { onTurn?: OnTurn }) {
  const { done, goal } = useDailyProgress(useToday()).pages;
  return (
    <View style={[layout.column, styles.controls]}>
      <View style={styles.wird}>
        <Text variant="caption" tone="textSecondary" testID="pages-today" maxFontSizeMultiplier={1.1}>
          {quran.reader.wirdProgress(done, goal)}
        </Text>
        <ProgressBar label={quran.reader.wird} done={done} goal={goal} />
      </View>
      {onTurn && <IconButton icon={BACKWARD} label={quran.reader.previousPage} onPress={() => onTurn(-1)} />}
      {onTurn && <IconButton icon={ONWARD} label={quran.reader.nextPage} onPress={() => onTurn(1)} />}
      <IconButton icon="list-outline" label={quran.goTo.title} onPress={() => router.push('/sheet/go-to')} />
    </View>
  );
}

/** Today's pages against the goal, and the ways to move. It floats over the text's foot. */
export function ReaderFooter({ filled, onTurn }: { filled: boolean; onTurn?: OnTurn }) {
  const colors = useTheme();
  return (
    <View style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.outline }]}>
      {filled && <Controls onTurn={onTurn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', start: 0, end: 0, bottom: 0, height: size.bar, borderTopWidth: 1 },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingStart: size.pageMargin, paddingEnd: gap[4] },
  wird: { flex: 1, gap: 2, marginEnd: gap[12], paddingBottom: gap[4] },
});
