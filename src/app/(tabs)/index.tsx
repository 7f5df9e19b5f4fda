import { Screen } from '@/components/ui/Screen';
import { common } from '@/strings/common';

export default function HomeRoute() {
  return <Screen title={common.tabs.home}>{null}</Screen>;
}
