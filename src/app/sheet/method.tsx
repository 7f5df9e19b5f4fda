import { Located } from '@/components/prayer/Located';
import { MethodChoices } from '@/components/prayer/MethodChoices';
import { goBack } from '@/components/ui/goBack';
import { Sheet } from '@/components/ui/Sheet';
import { prayerText } from '@/strings/prayer';

export default function MethodSheet() {
  return (
    <Sheet title={prayerText.method} parent="/prayer">
      <Located>{(setup) => <MethodChoices setup={setup} onChosen={() => goBack('/prayer')} />}</Located>
    </Sheet>
  );
}
