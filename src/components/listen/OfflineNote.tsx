import { Banner } from '@/components/ui/Banner';
import { listen } from '@/strings/listen';

export function OfflineNote() {
  return <Banner icon="cloud-offline-outline" text={listen.offline} />;
}
