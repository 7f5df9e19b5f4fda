import type { Href } from 'expo-router';
import { useState } from 'react';
import { arabicDigits, parseWholeNumber } from '@/lib/arabic/digits';
import { haptics } from '@/lib/device/haptics';
import { numberText } from '@/strings/numberField';
import { Button } from './Button';
import { goBack } from './goBack';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface NumberSheetProps {
  title: string;
  parent: Href;
  note?: string;
  value: number;
  max: number;
  onSave: (value: number) => void;
}

/** Edits a whole number from 1 to `max`, typed in any kind of digit. */
export function NumberSheet({ title, parent, note, value, max, onSave }: NumberSheetProps) {
  const [typed, setTyped] = useState(arabicDigits(value));
  const [refused, setRefused] = useState(false);

  function save() {
    const number = parseWholeNumber(typed);
    if (!number || number > max) {
      haptics.refusal();
      return setRefused(true);
    }
    onSave(number);
    goBack(parent);
  }

  function change(text: string) {
    setTyped(text);
    setRefused(false);
  }

  return (
    <Sheet title={title} parent={parent} footer={<Button kind="filled" label={numberText.save} onPress={save} />}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={numberText.range(max)}
        value={typed}
        error={refused ? numberText.outOfRange(max) : undefined}
        onChangeText={change}
        onSubmitEditing={save}
      />
      {note ? (
        <Text variant="caption" tone="textSecondary">
          {note}
        </Text>
      ) : null}
    </Sheet>
  );
}
