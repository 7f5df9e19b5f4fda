import { Screen } from '@/components/ui/Screen';
import { common } from '@/strings/common';

export default function ListenRoute() {
  return <Screen title={common.tabs.listen}>{null}</Screen>;
}
