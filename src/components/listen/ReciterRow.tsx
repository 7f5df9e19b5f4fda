import { router } from 'expo-router';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Reciter } from '@/lib/audio/catalogueSchema';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import { FavouriteStar } from './FavouriteStar';

export function ReciterRow({ reciter, preferred }: { reciter: Reciter; preferred: boolean }) {
  const facts = [listen.recording(reciter)];
  if (reciter.ayahFolder) facts.push(listen.byAyah);
  if (preferred) facts.unshift(listen.preferred);
  return (
    <Row
      testID={`reciter-${reciter.id}`}
      title={reciter.name}
      subtitle={common.facts(...facts)}
      trailing={preferred && <Icon name="checkmark-circle" tone="action" />}
      onPress={() => router.push(`/listen/reciter/${reciter.id}`)}
      accessory={<FavouriteStar type="reciter" refId={reciter.id} name={listen.reciter(reciter)} />}
    />
  );
}
