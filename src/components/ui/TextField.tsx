import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { common } from '@/strings/common';
import { useAppearance } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';
import { textVariants } from '@/theme/type';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LARGEST_SCALE, Text } from './Text';

interface InputBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

function InputBox({ label, invalid = false, before, after, ...input }: InputBoxProps) {
  const { colors, textScale } = useAppearance();
  const { fontFamily, fontSize } = textVariants.body;
  return (
    <View style={[styles.box, { backgroundColor: colors.card, borderColor: invalid ? colors.danger : colors.control }]}>
      {before}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoCapitalize="none"
        placeholderTextColor={colors.textQuiet}
        keyboardAppearance={colors.scheme}
        maxFontSizeMultiplier={LARGEST_SCALE / textScale}
        {...input}
        style={[styles.input, { color: colors.text, fontFamily, fontSize: fontSize * textScale }]}
      />
      {after}
    </View>
  );
}

export function TextField({ label, error, ...input }: TextInputProps & { label: string; error?: string }) {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="textSecondary">
        {label}
      </Text>
      <InputBox {...input} label={label} invalid={Boolean(error)} />
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchFieldProps extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const clear = <IconButton icon="close-circle" label={common.clearField} onPress={() => input.onChangeText('')} />;
  return (
    <InputBox
      placeholder={label}
      enterKeyHint="search"
      {...input}
      label={label}
      before={<Icon name="search" size={20} />}
      after={input.value !== '' && clear}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: gap[4] },
  box: { flexDirection: 'row', alignItems: 'center', paddingStart: gap[12], borderWidth: 1, borderRadius: corner.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: gap[8],
    textAlign: 'right',
    writingDirection: 'rtl',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
