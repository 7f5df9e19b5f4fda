import { Modal, ScrollView, StyleSheet, View, type ModalProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';
import { Button } from './Button';
import { RightToLeft } from './RightToLeft';
import { Text } from './Text';

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  destructive?: boolean;
}

// Otherwise an iPhone held sideways turns upright for the dialog.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

const pending = createStore<(Question & { resolve: (confirmed: boolean) => void }) | null>(() => null);

/** Asks in the app's own dialog, since `Alert` does nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  pending.getState()?.resolve(false);
  return new Promise((resolve) => pending.setState({ ...question, resolve }, true));
}

function answer(confirmed: boolean) {
  pending.getState()?.resolve(confirmed);
  pending.setState(null, true);
}

export function ConfirmDialog() {
  const colors = useTheme();
  const question = useStore(pending);
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      <RightToLeft style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.outline }]}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
            {question.title}
          </Text>
          <ScrollView>
            <Text tone="textSecondary">{question.body}</Text>
          </ScrollView>
          <Button
            kind={question.destructive ? 'danger' : 'filled'}
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button kind="plain" label={common.cancel} onPress={() => answer(false)} />
        </View>
      </RightToLeft>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: gap[16] },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    gap: gap[12],
    padding: gap[20],
    borderWidth: 1,
    borderRadius: corner.panel,
  },
});
