import { router, type Href } from 'expo-router';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SECTIONS, type Section } from '@/lib/learn/articles';
import { sectionLink } from '@/lib/learn/links';
import { hadithStrings } from '@/strings/hadith';
import { learnStrings } from '@/strings/learn';
import { memoriseStrings, quizStrings } from '@/strings/quiz';

const ICONS: Record<Section, IconName> = {
  names: 'sparkles-outline',
  prophets: 'book-outline',
  history: 'hourglass-outline',
  sunnahs: 'sunny-outline',
  prayer: 'list-outline',
  wudu: 'water-outline',
};

function Entry({ strings, icon, link }: { strings: { title: string; hint: string }; icon: IconName; link: Href }) {
  return <Row title={strings.title} subtitle={strings.hint} icon={icon} onPress={() => router.push(link)} />;
}

export function LearnHub() {
  return (
    <Screen title={learnStrings.title} parent="/more">
      <Card title={learnStrings.read}>
        <Entry strings={hadithStrings} icon="library-outline" link="/hadith" />
        {SECTIONS.map((section) => (
          <Entry
            key={section}
            strings={learnStrings.sections[section]}
            icon={ICONS[section]}
            link={sectionLink(section)}
          />
        ))}
      </Card>
      <Card title={learnStrings.practise} note={learnStrings.authorship}>
        <Entry strings={quizStrings} icon="help-circle-outline" link="/quiz" />
        <Entry strings={memoriseStrings} icon="school-outline" link="/memorise" />
      </Card>
    </Screen>
  );
}
