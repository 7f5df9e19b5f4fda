import { ListenSections } from '@/components/listen/ListenSections';
import { Await } from '@/components/ui/Await';
import { Screen } from '@/components/ui/Screen';
import { catalogue } from '@/lib/audio/catalogue';
import { common } from '@/strings/common';

export default function ListenRoute() {
  return (
    <Screen title={common.tabs.listen} scrolls={false}>
      <Await resource={catalogue}>{(loaded) => <ListenSections catalogue={loaded} />}</Await>
    </Screen>
  );
}
