import type { Profile } from '@nahstelle/contract';
import { foldText } from '../places';
import type { LetterFacts } from './facts';

type Posting = LetterFacts['posting'];

/** Words that any posting and any job share, so they show no fit. */
const GENERIC =
  /^(prakti|ausbild|mitarb|arbeit|aufgab|kenntn|erfahr|fachkr|schul|unser|eine|oder|sowie|auch|beim|nach|uber|durch|team|intern|experi|respons|work|with|from|that|senior|junior)/;
const STEM = 5;

/** How many words of `text` start like something in `other`, which also finds them inside compounds. */
function shared(text: string, other: string): number {
  const words = foldText(text).match(/\p{L}{4,}/gu) ?? [];
  const stems = words.filter((word) => !GENERIC.test(word)).map((word) => word.slice(0, STEM));
  const folded = foldText(other);
  return new Set(stems.filter((stem) => folded.includes(stem))).size;
}

export const fitOfText = (text: string, { title, description }: Posting): number =>
  shared(text, `${title} ${description}`);

/** The trade counts most, and for a placement only the employer's name may tell it: "Bäckerei Muster". */
export function fitOfJob({ title, employer, text }: Profile['experience'][number], posting: Posting): number {
  return 3 * shared(posting.title, `${title} ${employer}`) + fitOfText(`${title} ${text}`, posting);
}
