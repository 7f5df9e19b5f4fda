import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** An explanation under the card. */
  note?: string;
  /** Adds inner margins. Leave off for `Row`s, which have their own. */
  padded?: boolean;
  children: ReactNode;
}

export function Card({ title, note, padded = false, style, children, ...props }: CardProps) {
  const colors = useTheme();
  const card = (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.outline },
        padded && styles.padded,
        style,
      ]}
    >
      {title && (
        <Text role="heading" variant="label" tone="textSecondary" style={!padded && styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
  if (!note) return card;
  return (
    <View>
      {card}
      <Text variant="caption" tone="textSecondary" style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corner.card, overflow: 'hidden' },
  padded: { padding: gap[16], gap: gap[12] },
  title: { paddingHorizontal: gap[16], paddingTop: gap[12], paddingBottom: gap[4] },
  note: { marginTop: gap[8], marginHorizontal: gap[4] },
});
