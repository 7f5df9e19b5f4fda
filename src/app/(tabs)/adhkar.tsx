import { Screen } from '@/components/ui/Screen';
import { common } from '@/strings/common';

export default function AdhkarRoute() {
  return <Screen title={common.tabs.adhkar}>{null}</Screen>;
}
