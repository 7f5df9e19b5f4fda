import { Segments } from '@/components/ui/Segments';
import { changeSettings, settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { appearance } from '@/strings/appearance';

const OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({ value, label: appearance.themes[value] }));

export function ThemeChoice() {
  const chosen = useStored(settings, ({ theme }) => theme);
  return (
    <Segments
      label={appearance.theme}
      options={OPTIONS}
      value={chosen}
      onChange={(theme) => changeSettings({ theme })}
    />
  );
}
