import { ToggleRow } from '@/components/ui/ToggleRow';
import { changeSettings, settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { appearance } from '@/strings/appearance';

/** Two rows for a card. Either one turns the reader to ayah by ayah. */
export function ReadingToggles() {
  const { showTafsir, showTranslation } = useStored(settings);
  return (
    <>
      <ToggleRow title={appearance.showTafsir} on={showTafsir} onChange={(on) => changeSettings({ showTafsir: on })} />
      <ToggleRow
        title={appearance.showTranslation}
        on={showTranslation}
        onChange={(on) => changeSettings({ showTranslation: on })}
      />
    </>
  );
}
