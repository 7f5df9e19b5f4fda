import { latinDigits } from '@/lib/arabic/digits';
import type { Group } from '@/lib/learn/articles';
import { LEVELS, optionsFor, WRONG_OPTIONS, type Level, type Question, type Subject } from '@/lib/quiz/question';
import { shuffled, type Random } from '@/lib/quiz/lists';
import { prompts } from '@/strings/quiz';
import { entriesFrom, type BankEntry } from './bank';

/** The fewest years between any two options. The closer they are, the harder the question. */
const YEARS_APART = {
  seerah: { easy: 5, medium: 2, hard: 1 },
  history: { easy: 150, medium: 40, hard: 1 },
} satisfies Partial<Record<Subject, Record<Level, number>>>;

const SOURCE = { kind: 'section', section: 'history' } as const;

interface Episode {
  title: string;
  date: string;
  from: number;
  to: number;
}

/** A chapter's date ends with its Gregorian year or years, after a slash. */
function episodesOf(era: Group, titleOf: (chapter: string) => string): Episode[] {
  return era.articles.map(({ title, subtitle = '' }) => {
    const [, gregorian = ''] = latinDigits(subtitle).split('/');
    const years = (gregorian.match(/\d+/g) ?? []).map(Number);
    if (years.length === 0) throw new Error(`«${title}» has no date`);
    // Words before the years could give the answer away.
    const date = subtitle.replace(/^.*?((?:نحو )?[٠-٩])/, '$1').replace(/\/ [^٠-٩]+/, '/ ');
    return { title: titleOf(title), date, from: Math.min(...years), to: Math.max(...years) };
  });
}

const yearsBetween = (a: Episode, b: Episode) => Math.max(a.from - b.to, b.from - a.to);

function questionsOf(subject: keyof typeof YEARS_APART, episodes: Episode[], random: Random): BankEntry[] {
  const inOrder = [...episodes].sort((a, b) => a.from - b.from);

  function earliestEvent(first: Episode, apart: number): Question | undefined {
    const chain = [first];
    for (const later of inOrder) if (chain.every(({ to }) => later.from - to >= apart)) chain.push(later);
    const titles = chain.map(({ title }) => title);
    const options = optionsFor(first.title, titles);
    return options && { form: 'earliestEvent', prompt: prompts.earliestEvent, ...options, source: SOURCE };
  }

  function eventDate(episode: Episode, apart: number): Question | undefined {
    const nearest = episodes
      .filter((other) => yearsBetween(episode, other) >= apart)
      .sort((a, b) => yearsBetween(episode, a) - yearsBetween(episode, b))
      .slice(0, 2 * WRONG_OPTIONS);
    const dates = shuffled(nearest, random).map(({ date }) => date);
    const options = optionsFor(episode.date, dates);
    return options && { form: 'eventDate', prompt: prompts.eventDate(episode.title), ...options, source: SOURCE };
  }

  // Levels take the episodes in turn, so that no question is asked at two of them.
  return LEVELS.flatMap((level, turn) => {
    const ofLevel = inOrder.filter((_, at) => at % LEVELS.length === turn);
    const apart = YEARS_APART[subject][level];
    return [earliestEvent, eventDate].flatMap((ask) =>
      entriesFrom(subject, level, ofLevel, (episode) => ask(episode, apart)),
    );
  });
}

export function dateQuestions(eras: Group[], random: Random): BankEntry[] {
  const isSeerah = ({ slug }: Group) => slug.endsWith('seerah');
  const seerah = eras.filter(isSeerah).flatMap((era) => episodesOf(era, (title) => title));
  // Later chapters' titles, such as "the rise of the state", need their era's name.
  const history = eras
    .filter((era) => !isSeerah(era))
    .flatMap((era) => episodesOf(era, (title) => `${title} (${era.title})`));
  return [...questionsOf('seerah', seerah, random), ...questionsOf('history', history, random)];
}
