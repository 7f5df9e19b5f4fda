import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';
import { Icon, ONWARD, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** The current value, shown at the end. */
  value?: string;
  /** Takes the place of a pressable row's chevron; `null` leaves nothing there. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a favourite star. */
  accessory?: ReactNode;
}

export function Row({ title, subtitle, icon, leading, value, trailing, accessory, style, ...props }: RowProps) {
  const colors = useTheme();
  const chevron = props.onPress && !accessory && <Icon name={ONWARD} size={18} tone="textQuiet" />;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone="action" />)}
      <View style={styles.titles}>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" tone="textSecondary" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const rowStyle = [styles.row, accessory ? layout.fill : null, style];
  const row = props.onPress ? (
    <Touchable {...props} style={rowStyle} pressedStyle={{ backgroundColor: colors.actionTint }}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={rowStyle}>
      {content}
    </View>
  );
  if (!accessory) return row;
  return (
    <View style={styles.withAccessory}>
      {row}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: gap[12], minHeight: size.row, paddingHorizontal: gap[16], paddingVertical: gap[8] },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '55%' },
  withAccessory: { flexDirection: 'row', alignItems: 'center', paddingEnd: gap[8] },
});
