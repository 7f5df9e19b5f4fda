import { LocationPicker } from '@/components/prayer/LocationPicker';
import { goBack } from '@/components/ui/goBack';
import { Sheet } from '@/components/ui/Sheet';
import { placeText } from '@/strings/places';

export default function LocationSheet() {
  return (
    <Sheet tall title={placeText.title} parent="/prayer">
      <LocationPicker onChosen={() => goBack('/prayer')} />
    </Sheet>
  );
}
