import { useState } from 'react';
import type { PositionFailure } from '@/lib/device/positionSource';
import { CitySearch } from './CitySearch';
import { LocateButton, LocateFailure } from './deviceLocation';

export function LocationPicker({ onChosen }: { onChosen: () => void }) {
  const [failure, setFailure] = useState<PositionFailure>();
  return (
    <CitySearch onChosen={onChosen}>
      <LocateButton onLocated={onChosen} onFailure={setFailure} />
      {failure && <LocateFailure failure={failure} />}
    </CitySearch>
  );
}
