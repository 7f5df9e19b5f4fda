import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';
import { Icon, ONWARD, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { FADED, Touchable, type TouchableProps } from './Touchable';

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
  // The subtitle stays readable, since it may say why the row is disabled.
  const faded = props.disabled && FADED;
  const mark = leading ?? (icon && <Icon name={icon} tone="action" />);
  const end = trailing === undefined ? chevron : trailing;
  const content = (
    <>
      {mark && <View style={faded}>{mark}</View>}
      <View style={styles.titles}>
        <Text style={faded}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" tone="textSecondary" align="end" style={[styles.value, faded]}>
          {value}
        </Text>
      ) : null}
      {end && <View style={faded}>{end}</View>}
    </>
  );
  const rowStyle = [styles.row, accessory ? layout.fill : null, style];
  const row = props.onPress ? (
    <Touchable {...props} style={rowStyle} disabledStyle={null} pressedStyle={{ backgroundColor: colors.actionTint }}>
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
