import { foldText } from './names';

export interface HouseNumber {
  number: number;
  /** What follows the digits, in lower case with no spaces: `a`, `-14`, `/1`. */
  suffix: string;
}

/** A house number with its letter or range: `12`, `12 a`, `12-14`, `12a/1`. */
export const HOUSE_NUMBER = String.raw`\d{1,4}(?:\s*[a-z](?![\p{L}.]))?(?:\s*(?:[-–/+]|bis)\s*(?:\d{1,4}(?:\s*[a-z])?|[a-z])(?!\p{L}))*`;

export function readHouseNumber(typed: string): HouseNumber | undefined {
  const [, digits, rest = ''] = /^(?:Nr\.?\s*)?(\d{1,5})(?!\d)(.{0,20})$/i.exec(typed.trim()) ?? [];
  if (!digits) return undefined;
  return { number: Number(digits), suffix: rest.toLowerCase().replace(/–|bis/g, '-').replace(/\s/g, '') };
}

/** Spells out `Str.` and `Pl.`, and gives capitals to a name typed all in one case. */
export function tidyStreet(typed: string): string {
  const inOneCase = typed === typed.toLowerCase() || typed.replaceAll('ß', '') === typed.toUpperCase();
  const cased = inOneCase
    ? typed
        .toLowerCase()
        .replace(/^\p{L}|(?<=[\s.-])(?!(?:de[mnrs]|am|an|im|vom?n?|zu[mr]?)\b)\p{L}/gu, (letter) =>
          letter.toUpperCase()
        )
    : typed;
  return cased.replace(/(s)tr(?:asse|\.|)(?![\p{L}.])/giu, '$1traße').replace(/(p)l\.(?!\p{L})/giu, '$1latz');
}

const SHORT_FORMS: Record<string, string> = { st: 'sankt', dr: 'doktor', prof: 'professor', bgm: 'burgermeister' };

/** One form for all spellings of a street's name. */
export function streetKey(typed: string): string {
  return foldText(typed)
    .split(/[^\p{L}\d]+/u)
    .map((word) =>
      Object.hasOwn(SHORT_FORMS, word) ? SHORT_FORMS[word] : word.replace(/str$/, 'strasse').replace(/pl$/, 'platz')
    )
    .join('')
    .replace(/([aou])e+/g, '$1');
}
