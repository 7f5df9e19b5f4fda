import { Fragment } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { GAP, type Script } from '@/lib/quiz/question';

interface QuestionTextProps extends TextProps {
  text: string;
  script: Script | undefined;
}

/** A passage or an option, in its own font. The Quran font has no ellipsis, so gaps are set in another. */
export function QuestionText({ text, script, ...props }: QuestionTextProps) {
  return (
    <Text variant={script ?? 'body'} {...props}>
      {text.split(GAP).map((part, at) => (
        <Fragment key={at}>
          {at > 0 && (
            <Text variant="heading" tone="action">
              {GAP}
            </Text>
          )}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}
