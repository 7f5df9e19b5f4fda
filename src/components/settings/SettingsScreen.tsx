import { router } from 'expo-router';
import { View } from 'react-native';
import { BackgroundChoice } from '@/components/appearance/BackgroundChoice';
import { QuranFontSize } from '@/components/appearance/QuranFontSize';
import { ReadingToggles } from '@/components/appearance/ReadingToggles';
import { ThemeChoice } from '@/components/appearance/ThemeChoice';
import { BackupCard } from '@/components/backup/BackupCard';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { PRAYERS } from '@/lib/prayer/prayers';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { changeSettings, settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { aboutText } from '@/strings/about';
import { common } from '@/strings/common';
import { settingsText } from '@/strings/settings';
import { InterfaceSize } from './InterfaceSize';

export function SettingsScreen() {
  const hapticsOn = useStored(settings, ({ haptics }) => haptics);
  const alertCount = useStored(prayerSettings, ({ alerts }) => alerts.length);
  return (
    <Screen title={settingsText.title} parent="/more">
      <Card padded title={settingsText.appearance}>
        <ThemeChoice />
        <BackgroundChoice />
        <InterfaceSize />
      </Card>
      <Card title={settingsText.quran}>
        <View style={layout.margins}>
          <QuranFontSize />
        </View>
        <ReadingToggles />
      </Card>
      <Card title={settingsText.prayer}>
        <Row
          icon="location-outline"
          title={settingsText.placeAndMethod}
          onPress={() => router.push('/prayer/settings')}
        />
        <Row
          icon="notifications-outline"
          title={settingsText.alerts}
          value={alertCount === 0 ? settingsText.alertsOff : common.outOf(alertCount, PRAYERS.length)}
          onPress={() => router.push('/prayer/alerts')}
        />
      </Card>
      <BackupCard />
      <Card title={settingsText.general}>
        <ToggleRow
          icon="pulse-outline"
          title={settingsText.haptics}
          subtitle={settingsText.hapticsHint}
          on={hapticsOn}
          onChange={(haptics) => changeSettings({ haptics })}
        />
        <Row icon="information-circle-outline" title={aboutText.title} onPress={() => router.push('/about')} />
      </Card>
    </Screen>
  );
}
