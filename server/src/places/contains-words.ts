import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { foldText } from './names';

/** The words of a query, in the form that the database's `search_text` gives to what is searched. */
export const foldedWords = (q: string): string[] => [...new Set(foldText(q).split(/\s+/).filter(Boolean))];

/** A LIKE pattern for text that holds these pieces in this order. Punctuation stands for itself. */
export const holding = (...pieces: string[]): string =>
  `%${pieces.map((piece) => piece.replace(/[\\%_]/g, '\\$&')).join('%')}%`;

/** Whether every word of `q` is somewhere in `text`, whatever the case, accents or spelling of umlauts and ß. */
export function containsWords(text: SQLWrapper, q: string): SQL {
  return sql`search_text(${text}) like all (${sql.param(foldedWords(q).map((word) => holding(word)))}::text[])`;
}
