import { Screen } from '@/components/ui/Screen';
import { common } from '@/strings/common';

export default function MoreRoute() {
  return <Screen title={common.tabs.more}>{null}</Screen>;
}
