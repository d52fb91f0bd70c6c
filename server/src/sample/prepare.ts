import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { sampleData } from './tables';

/** Keeps sample accounts, whose password is public, apart from real ones. */
export async function prepareFor({ db, settings }: Context): Promise<void> {
  if (settings.mode === 'serve' && (await db.$count(sampleData))) {
    throw new OperatorError('This database holds the sample accounts. Set another DATA_DIR or DATABASE_URL.');
  }
}
