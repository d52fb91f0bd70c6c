import pg from 'pg';
import { newId } from '../platform/ids';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Creates a database in the cluster of TEST_DATABASE_URL and returns its address. */
export async function createPostgresDatabase(template = 'template0'): Promise<string> {
  const url = new URL(process.env.TEST_DATABASE_URL!);
  const name = `test_${newId().toLowerCase()}`;
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(`create database ${name} template ${template}`).finally(() => admin.end());
  url.pathname = name;
  return url.href;
}
