import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { UnknownPlace } from '@/components/quran/UnknownPlace';
import { parseAddress } from '@/lib/quran/reader/address';
import type { AyahId } from '@/lib/quran/structure';

/** Shows a screen for the ayah that the route names. */
export function AyahRoute({ screen: Screen }: { screen: ComponentType<{ id: AyahId }> }) {
  const address = parseAddress(useLocalSearchParams());
  return 'problem' in address ? <UnknownPlace problem={address.problem} /> : <Screen id={address.ayah} />;
}
