import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { UnknownPlace } from '@/components/quran/UnknownPlace';
import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { parseAddress, type TypedAddress } from '@/lib/quran/reader/address';
import { idOf, pageOf } from '@/lib/quran/structure';
import { measuredMushaf } from '@/lib/quran/typeset/loadMushaf';
import { quran } from '@/strings/quran';
import { Reader } from './Reader';
import type { OnSettled } from './VisitKeeper';

const keyOf = ({ surah, ayah, page, word, words }: TypedAddress) => [surah, ayah, page, word, words].join(' ');

/** The reader at the route's address. The address follows the reading, so that reloading a browser keeps the place. */
export function ReaderScreen() {
  const typed: TypedAddress = useLocalSearchParams();
  const key = keyOf(typed);
  const [opened, setOpened] = useState(() => ({ count: 0, key, address: parseAddress(typed) }));
  const [ownKey, setOwnKey] = useState<string>();

  // Any address but the reader's own starts a new visit.
  if (key !== opened.key)
    setOpened(key === ownKey ? { ...opened, key } : { count: opened.count + 1, key, address: parseAddress(typed) });

  const onSettled: OnSettled = (place) => {
    const page = typed.page && String(pageOf(idOf(place)));
    const params = {
      surah: String(place.surah),
      ayah: String(place.ayah),
      word: String(place.word),
      words: undefined,
      page,
    };
    setOwnKey(keyOf(params));
    router.setParams(params);
  };

  const { address, count } = opened;
  if ('problem' in address) return <UnknownPlace problem={address.problem} />;
  return (
    <AwaitScreen title={quran.title} parent="/quran" resource={measuredMushaf}>
      {(mushaf) => <Reader key={count} mushaf={mushaf} arrival={address} onSettled={onSettled} />}
    </AwaitScreen>
  );
}
