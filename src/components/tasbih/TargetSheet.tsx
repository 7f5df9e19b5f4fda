import { NumberSheet } from '@/components/ui/NumberSheet';
import { useStored } from '@/lib/storage/useStored';
import { changeTasbih, HIGHEST_ROUND, tasbih } from '@/lib/tracking/tasbih';
import { tasbihText } from '@/strings/tasbih';

export function TargetSheet() {
  return (
    <NumberSheet
      title={tasbihText.target}
      parent="/tasbih"
      value={useStored(tasbih).target}
      max={HIGHEST_ROUND}
      onSave={(target) => changeTasbih({ target })}
    />
  );
}
