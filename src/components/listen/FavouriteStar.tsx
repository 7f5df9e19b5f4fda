import { IconButton } from '@/components/ui/IconButton';
import { isFavourite, listening, setFavourite, type FavouriteRef } from '@/lib/audio/listening';
import { useStored } from '@/lib/storage/useStored';
import { listen } from '@/strings/listen';

export function FavouriteStar({ type, refId, name }: FavouriteRef & { name: string }) {
  const starred = useStored(listening, ({ favourites }) => isFavourite(favourites, { type, refId }));
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'action' : 'textQuiet'}
      label={starred ? listen.favourites.remove(name) : listen.favourites.add(name)}
      onPress={() => setFavourite({ type, refId }, !starred, new Date())}
    />
  );
}
