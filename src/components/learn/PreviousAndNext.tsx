import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { common } from '@/strings/common';

/** Each step replaces the screen, so that going back leads to the list however far one has read. */
export function PreviousAndNext({ previous, next }: { previous: Href | undefined; next: Href | undefined }) {
  const step = (label: string, link: Href | undefined) => (
    <Button label={label} disabled={!link} onPress={() => link && router.replace(link)} style={layout.fill} />
  );
  return (
    <View style={layout.row}>
      {step(common.previous, previous)}
      {step(common.next, next)}
    </View>
  );
}
