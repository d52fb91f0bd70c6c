import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A LIKE pattern for each word of `q`, in which punctuation stands for itself. */
export function wordPatterns(q: string): string[] {
  return [...new Set(q.split(/\s+/).filter(Boolean))].map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Whether every word of `q` is somewhere in `text`, whatever the case, accents or spelling of umlauts and ß. */
export function containsWords(text: SQLWrapper, q: string): SQL {
  const patterns = wordPatterns(q).map((pattern) => sql`search_fold(${pattern})`);
  return patterns.length ? sql`search_text(${text}) like all (array[${sql.join(patterns, sql`, `)}])` : sql`true`;
}
