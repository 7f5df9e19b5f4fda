import { FORMS, rightAnswer, ROUND_LENGTH, type Question } from './question';
import { dealt, shuffled, type Random } from './lists';

// Generated questions follow their share of the bank within these bounds, so that neither kind drowns the other.
const GENERATED = { min: 2, max: 6 };

/** The questions in a new order, each with its options in a new order. */
export function shuffledRound(questions: readonly Question[], random: Random): Question[] {
  return shuffled(questions, random).map((question) => {
    const options = shuffled(question.options, random);
    return { ...question, options, correctIndex: options.indexOf(rightAnswer(question)) };
  });
}

/** What a question gives away. Two questions that share any of it would answer each other. */
const revealedBy = (question: Question) => [
  rightAnswer(question),
  ...(question.passage ? [question.passage.text] : []),
];

/** Ten questions of a bank, mixing written ones with as many generated forms as fit. */
export function drawRound(bank: readonly Question[], random: Random): Question[] {
  const deck = shuffled(bank, random);
  const pileOf = (form: Question['form']) => deck.filter((question) => question.form === form);
  const generatedForms = FORMS.filter((form) => form !== 'written');
  const generated = dealt(shuffled(generatedForms, random).map(pileOf));
  const share = Math.round((ROUND_LENGTH * generated.length) / bank.length);

  const round: Question[] = [];
  function fillTo(length: number, pile: Question[]) {
    for (const question of pile) {
      if (round.length >= length) return;
      const revealed = round.flatMap(revealedBy);
      if (!revealedBy(question).some((text) => revealed.includes(text))) round.push(question);
    }
  }
  fillTo(Math.min(GENERATED.max, Math.max(GENERATED.min, share)), generated);
  fillTo(ROUND_LENGTH, pileOf('written'));
  return shuffledRound(round, random);
}

export const scoreOf = (questions: readonly Question[], answers: readonly number[]): number =>
  questions.filter(({ correctIndex }, at) => answers[at] === correctIndex).length;
