import { StyleSheet, View } from 'react-native';
import type { NoticeAction } from '@/lib/notices/notices';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface BannerProps {
  text: string;
  icon?: IconName;
  failure?: boolean;
  action?: NoticeAction;
}

/** A note that stays within a screen's content. */
export function Banner({ text, failure = false, icon, action }: BannerProps) {
  const colors = useTheme();
  const tone = failure ? 'danger' : 'textSecondary';
  return (
    <View
      role={failure ? 'alert' : 'note'}
      style={[styles.banner, { backgroundColor: failure ? colors.dangerTint : colors.recessed }]}
    >
      <View style={layout.row}>
        <Icon name={icon ?? (failure ? 'alert-circle-outline' : 'information-circle-outline')} size={20} tone={tone} />
        <Text variant="caption" tone={tone} style={layout.fill}>
          {text}
        </Text>
      </View>
      {action && <Button kind="plain" label={action.label} onPress={action.run} />}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { padding: gap[12], borderRadius: corner.card } });
