import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showFailure } from '@/lib/notices/notices';
import { aboutText } from '@/strings/about';
import { common } from '@/strings/common';

// Keeps a line of Latin names in its own order inside right-to-left text.
const leftToRight = (text: string) => `\u2066${text}\u2069`;

const open = (link: string) => void Linking.openURL(link).catch(() => showFailure(common.loadFailed));

export function AboutScreen() {
  return (
    <Screen title={aboutText.title} parent="/more">
      {aboutText.notes.map(({ title, paragraphs }) => (
        <Card key={title} padded title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
      {aboutText.credits.map(({ title, items }) => (
        <Card key={title} title={title}>
          {items.map(({ work, origin, link }) => (
            <Row
              key={work}
              role="link"
              title={work}
              subtitle={leftToRight(origin)}
              onPress={link ? () => open(link) : undefined}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
