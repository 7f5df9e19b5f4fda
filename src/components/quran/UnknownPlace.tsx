import { NotFound } from '@/components/ui/NotFound';
import { quran } from '@/strings/quran';

/** The screen for an address that is not in the mushaf. */
export function UnknownPlace({ problem }: { problem: string }) {
  const { title, toIndex } = quran.badAddress;
  return <NotFound title={title} hint={problem} wayOut={{ label: toIndex, to: '/quran' }} />;
}
