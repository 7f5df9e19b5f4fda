import { useStored } from '@/lib/storage/useStored';
import { reciterOrDefault } from './catalogue';
import type { Reciter } from './catalogueSchema';
import { listening } from './listening';

export function usePreferredReciter(reciters: readonly Reciter[]): Reciter {
  const id = useStored(listening, ({ preferredReciterId }) => preferredReciterId);
  return reciterOrDefault(reciters, id);
}
