import { StyleSheet, View } from 'react-native';
import { copyText } from '@/lib/device/clipboard';
import { shareText } from '@/lib/device/shareText';
import { common } from '@/strings/common';
import { IconButton } from './IconButton';

interface CopyAndShareProps {
  getText: () => string;
  /** For a screen with more than one thing to copy. */
  labels?: { copy: string; share: string };
}

export function CopyAndShare({ getText, labels = common }: CopyAndShareProps) {
  return (
    <View style={styles.pair}>
      <IconButton icon="copy-outline" label={labels.copy} onPress={() => void copyText(getText())} />
      <IconButton icon="share-social-outline" label={labels.share} onPress={() => void shareText(getText())} />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
