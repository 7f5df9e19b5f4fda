import { router, type Href } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { readingPlaces } from '@/lib/quran/places';
import { aboutText } from '@/strings/about';
import { common } from '@/strings/common';
import { learnStrings } from '@/strings/learn';
import { moreText } from '@/strings/more';
import { memoriseStrings, quizStrings } from '@/strings/quiz';
import { settingsText } from '@/strings/settings';
import { statsText } from '@/strings/stats';
import { tasbihText } from '@/strings/tasbih';
import { wordByWord } from '@/strings/wordByWord';

function LinkRow({ to, ...row }: RowProps & { to: Href }) {
  return <Row {...row} onPress={() => router.push(to)} />;
}

function openWords() {
  const [{ surah, ayah } = { surah: 1, ayah: 1 }] = readingPlaces.get();
  router.push(`/words/${surah}?ayah=${ayah}`);
}

export function MoreScreen() {
  return (
    <Screen title={common.tabs.more}>
      <Card title={moreText.worship}>
        <LinkRow to="/prayer" icon="time-outline" title={moreText.prayerTimes} />
        <LinkRow to="/qibla" icon="compass-outline" title={moreText.qibla} />
        <LinkRow to="/tasbih" icon="beads" title={tasbihText.title} />
        <LinkRow to="/stats" icon="bar-chart-outline" title={statsText.title} />
      </Card>
      <Card title={moreText.learning}>
        <LinkRow to="/learn" icon="library-outline" title={learnStrings.title} subtitle={moreText.learnHint} />
        <Row icon="reader-outline" title={wordByWord.title} subtitle={moreText.wordsHint} onPress={openWords} />
        <LinkRow to="/quiz" icon="help-circle-outline" title={quizStrings.title} />
        <LinkRow to="/memorise" icon="school-outline" title={memoriseStrings.title} />
      </Card>
      <Card title={moreText.app}>
        <LinkRow to="/settings" icon="settings-outline" title={settingsText.title} subtitle={moreText.settingsHint} />
        <LinkRow to="/about" icon="information-circle-outline" title={aboutText.title} />
      </Card>
    </Screen>
  );
}
