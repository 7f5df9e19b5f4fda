import { Screen } from '@/components/ui/Screen';
import { common } from '@/strings/common';

export default function QuranRoute() {
  return <Screen title={common.tabs.quran}>{null}</Screen>;
}
