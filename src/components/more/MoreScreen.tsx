import { router, type Href } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { aboutText } from '@/strings/about';
import { common } from '@/strings/common';
import { moreText } from '@/strings/more';
import { settingsText } from '@/strings/settings';
import { statsText } from '@/strings/stats';
import { tasbihText } from '@/strings/tasbih';

function LinkRow({ to, ...row }: RowProps & { to: Href }) {
  return <Row {...row} onPress={() => router.push(to)} />;
}

export function MoreScreen() {
  return (
    <Screen title={common.tabs.more}>
      <Card title={moreText.worship}>
        <LinkRow to="/prayer" icon="time-outline" title={moreText.prayerTimes} />
        <LinkRow to="/qibla" icon="compass-outline" title={moreText.qibla} />
        <LinkRow to="/tasbih" icon="finger-print-outline" title={tasbihText.title} />
        <LinkRow to="/stats" icon="bar-chart-outline" title={statsText.title} />
      </Card>
      <Card title={moreText.learning}>
        <LinkRow to="/learn" icon="library-outline" title={moreText.learn} subtitle={moreText.learnHint} />
        <LinkRow to="/quiz" icon="help-circle-outline" title={moreText.quiz} />
        <LinkRow to="/memorise" icon="school-outline" title={moreText.memorise} />
      </Card>
      <Card title={moreText.app}>
        <LinkRow to="/settings" icon="settings-outline" title={settingsText.title} subtitle={moreText.settingsHint} />
        <LinkRow to="/about" icon="information-circle-outline" title={aboutText.title} />
      </Card>
    </Screen>
  );
}
