import { AyahRoute } from '@/components/ayah/AyahRoute';
import { AyahImageSheet } from '@/components/ayah/AyahImageSheet';

export default function AyahImageSheetRoute() {
  return <AyahRoute screen={AyahImageSheet} />;
}
