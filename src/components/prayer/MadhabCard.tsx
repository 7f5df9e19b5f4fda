import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { MADHABS, type Madhab } from '@/lib/prayer/methods';
import { changePrayerSettings } from '@/lib/prayer/prayerSettings';
import { madhabNames, prayerText } from '@/strings/prayer';

const OPTIONS = MADHABS.map((value) => ({ value, label: madhabNames[value] }));

const choose = (madhab: Madhab) => changePrayerSettings({ madhab });

export function MadhabCard({ madhab }: { madhab: Madhab }) {
  return (
    <Card padded title={prayerText.madhab} note={prayerText.madhabNote}>
      <Segments label={prayerText.madhab} options={OPTIONS} value={madhab} onChange={choose} />
    </Card>
  );
}
