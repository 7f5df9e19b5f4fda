import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import type { PositionFailure } from '@/lib/device/positionSource';
import { gap } from '@/theme/metrics';
import { CitySearch } from './CitySearch';
import { LocateButton, LocateFailure } from './deviceLocation';

export function LocationPicker({ onChosen }: { onChosen: () => void }) {
  const [failure, setFailure] = useState<PositionFailure>();
  return (
    <>
      <View style={styles.device}>
        <LocateButton onLocated={onChosen} onFailure={setFailure} />
        {failure && <LocateFailure failure={failure} />}
      </View>
      <CitySearch onChosen={onChosen} />
    </>
  );
}

const styles = StyleSheet.create({ device: { ...layout.margins, gap: gap[8], paddingTop: gap[8] } });
