import { StyleSheet, View } from 'react-native';
import { copyText } from '@/lib/device/clipboard';
import { shareText } from '@/lib/device/shareText';
import { common } from '@/strings/common';
import { IconButton } from './IconButton';

export function CopyAndShare({ getText }: { getText: () => string }) {
  return (
    <View style={styles.pair}>
      <IconButton icon="copy-outline" label={common.copy} onPress={() => void copyText(getText())} />
      <IconButton icon="share-social-outline" label={common.share} onPress={() => void shareText(getText())} />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
