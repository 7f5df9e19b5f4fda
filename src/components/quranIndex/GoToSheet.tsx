import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { haptics } from '@/lib/device/haptics';
import { ayahLink } from '@/lib/quran/links';
import { parseAddress, type BadAddress } from '@/lib/quran/reader/address';
import { quran } from '@/strings/quran';

const WAYS = (['byAyah', 'byPage'] as const).map((value) => ({ value, label: quran.goTo[value] }));

export function GoToSheet() {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('byAyah');
  const [typed, setTyped] = useState({ surah: '', ayah: '', page: '' });
  const [refusal, setRefusal] = useState<BadAddress>();

  function go() {
    const address = parseAddress(way === 'byPage' ? { page: typed.page } : { surah: typed.surah, ayah: typed.ayah });
    // From the reader this returns to it, and from the index it takes the sheet's place.
    if ('ayah' in address) return router.dismissTo(ayahLink(address.ayah));
    haptics.refusal();
    setRefusal(address);
  }

  const field = (name: BadAddress['field']) => (
    <TextField
      key={name}
      label={quran.goTo[name]}
      value={typed[name]}
      error={refusal?.field === name ? refusal.problem : undefined}
      inputMode={name === 'surah' ? 'text' : 'numeric'}
      autoFocus={name !== 'ayah'}
      maxLength={40}
      enterKeyHint="go"
      onSubmitEditing={go}
      onChangeText={(text) => {
        setTyped({ ...typed, [name]: text });
        setRefusal(undefined);
      }}
    />
  );

  return (
    <Sheet
      title={quran.goTo.title}
      parent="/quran"
      footer={<Button kind="filled" label={quran.goTo.go} onPress={go} />}
    >
      <View style={layout.stack}>
        <Segments label={quran.goTo.title} options={WAYS} value={way} onChange={setWay} />
        {way === 'byPage' ? field('page') : [field('surah'), field('ayah')]}
      </View>
    </Sheet>
  );
}
