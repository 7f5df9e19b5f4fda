import { AyahRoute } from '@/components/ayah/AyahRoute';
import { AyahSheet } from '@/components/ayah/AyahSheet';

export default function AyahSheetRoute() {
  return <AyahRoute screen={AyahSheet} />;
}
