import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { goBack } from '@/components/ui/goBack';
import { Sheet } from '@/components/ui/Sheet';
import { useStored } from '@/lib/storage/useStored';
import { changeTasbih, PHRASES, tasbih, type Phrase } from '@/lib/tracking/tasbih';
import { tasbihText } from '@/strings/tasbih';

function choose(phrase: Phrase) {
  changeTasbih({ phrase });
  goBack('/tasbih');
}

export function PhraseSheet() {
  const chosen = useStored(tasbih).phrase;
  return (
    <Sheet title={tasbihText.choosePhrase} parent="/tasbih">
      <Card role="radiogroup" aria-label={tasbihText.phrase}>
        {PHRASES.map((phrase) => (
          <ChoiceRow
            key={phrase}
            title={tasbihText.phrases[phrase]}
            chosen={phrase === chosen}
            onPress={() => choose(phrase)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
