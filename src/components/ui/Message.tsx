import { StyleSheet, View } from 'react-native';
import type { NoticeAction } from '@/lib/notices/notices';
import { gap } from '@/theme/metrics';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: NoticeAction;
}

/** Fills the place of content that is empty, missing or failed. */
export function Message({ icon, title, hint, action }: MessageProps) {
  return (
    <View role="status" style={styles.message}>
      <Icon name={icon} size={36} tone="textQuiet" />
      <Text variant="strong" align="center">
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" tone="textSecondary" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: gap[8], padding: gap[32] },
  action: { marginTop: gap[8] },
});
