import { Located } from '@/components/prayer/Located';
import { OffsetsCard } from '@/components/prayer/OffsetsCard';
import { Sheet } from '@/components/ui/Sheet';
import { prayerText } from '@/strings/prayer';

export default function OffsetsSheet() {
  return (
    <Sheet title={prayerText.offsets} parent="/prayer">
      <Located>{(setup) => <OffsetsCard setup={setup} />}</Located>
    </Sheet>
  );
}
