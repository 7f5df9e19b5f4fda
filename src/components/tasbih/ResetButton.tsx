import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { DateKey } from '@/lib/time/dateKey';
import { resetSession } from '@/lib/tracking/tasbih';
import { common } from '@/strings/common';
import { tasbihText } from '@/strings/tasbih';

/** Offers to undo in its own place, since a notice would cover the tap area. */
export function ResetButton({ date, count }: { date: DateKey; count: number }) {
  const [lastReset, setLastReset] = useState<{ undo: () => void }>();
  if (count === 0 && lastReset) {
    return (
      <Button
        kind="plain"
        icon="arrow-undo-outline"
        label={common.undo}
        aria-label={tasbihText.undoReset}
        onPress={lastReset.undo}
      />
    );
  }
  return (
    <Button
      testID="tasbih-reset"
      kind="plain"
      icon="refresh"
      label={tasbihText.reset}
      aria-label={tasbihText.resetToday}
      disabled={count === 0}
      onPress={() => setLastReset({ undo: resetSession(date) })}
    />
  );
}
