import type { Href } from 'expo-router';
import { Row } from '@/components/ui/Row';
import { counted } from '@/lib/arabic/plural';
import { ayahLink, pageLink } from '@/lib/quran/links';
import { citation } from '@/lib/quran/quotation';
import { firstAyahOfJuz, firstAyahOfPage, pageOf, surahByNumber } from '@/lib/quran/structure';
import type { Place } from '@/lib/search/references';
import { common } from '@/strings/common';
import { nouns } from '@/strings/nouns';
import { searchStrings } from '@/strings/search';

function describe({ kind, number }: Place): { title: string; subtitle: string; link: Href } {
  switch (kind) {
    case 'surah': {
      const { name, ayahCount, firstAyah } = surahByNumber(number);
      const subtitle = common.facts(counted(ayahCount, nouns.ayah), searchStrings.page(pageOf(firstAyah)));
      return { title: searchStrings.surah(name), subtitle, link: ayahLink(firstAyah) };
    }
    case 'page':
      return { title: searchStrings.page(number), subtitle: citation(firstAyahOfPage(number)), link: pageLink(number) };
    case 'juz': {
      const first = firstAyahOfJuz(number);
      const subtitle = common.facts(citation(first), searchStrings.page(pageOf(first)));
      return { title: searchStrings.juz(number), subtitle, link: ayahLink(first) };
    }
  }
}

const ICONS = { surah: 'book-outline', page: 'document-text-outline', juz: 'layers-outline' } as const;

/** A surah, page or juz that the query names. */
export function PlaceRow({ place, onOpen }: { place: Place; onOpen: (link: Href) => void }) {
  const { link, ...titles } = describe(place);
  return (
    <Row
      {...titles}
      testID={`place-${place.kind}-${place.number}`}
      icon={ICONS[place.kind]}
      onPress={() => onOpen(link)}
    />
  );
}
