const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', đ: 'd', ı: 'i', ς: 'σ' };

/**
 * One form for all spellings of a text: `Bäcker`, `BAECKER` and `backer` all give `backer`.
 * The database's `search_text` does the same for stored text.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize()
    .toLowerCase()
    .replace(/[ßłøđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/([aou])e+/g, '$1');
}

/** Words that people shorten or leave out: `Frankfurt a. M.`, `Frankfurt/Main`, `Neustadt a.d. Weinstraße`. */
const LINKS = new Set('a am an b bei d der dem den i im in o ob v vor'.split(' '));

/** A place name as its telling words, folded and joined by spaces. */
export function nameKey(name: string): string {
  return foldText(name)
    .split(/[^\p{L}\d]+/u)
    .filter((word, index) => word && (index === 0 || !LINKS.has(word)))
    .map((word) => (word === 'st' ? 'sankt' : word))
    .join(' ')
    .trim();
}

/** Whether `key` is `start`, or goes on from it with further words. */
export const startsWithWords = (key: string, start: string): boolean => key === start || key.startsWith(`${start} `);

/** Whether two keys can mean one place: each word of the shorter is, or after the first abbreviates, the other's. */
export function keysAgree(a: string, b: string): boolean {
  const [first, ...rest] = a.split(' ');
  const [otherFirst, ...otherRest] = b.split(' ');
  const fits = (word: string, other: string = word): boolean => word.startsWith(other) || other.startsWith(word);
  return first === otherFirst && rest.every((word, index) => fits(word, otherRest[index]));
}

export const namesAgree = (a: string, b: string): boolean => keysAgree(nameKey(a), nameKey(b));
