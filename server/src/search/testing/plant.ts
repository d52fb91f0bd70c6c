import type { Geo, LanguageSkill } from '@nahstelle/contract';
import type { Database } from '../../platform/database';
import { insertRows } from './bulk';

export interface Planted {
  id: string;
  site: Geo & { id: string; company: { id: string; name: string } };
  title: string;
  type: string;
  industry: string;
  status: string;
  min_experience_years: number;
  salary_min: number | null;
  salary_max: number | null;
  required_qualification: string;
  languages: LanguageSkill[];
  remote_possible: boolean;
  start_date: string | null;
  published_at: string;
}

const created_at = '2027-01-01T00:00:00.000Z';

export function postingAt(id: string, site: Planted['site'], fields: Partial<Planted> = {}): Planted {
  return {
    id,
    site,
    title: 'Ausbildung Tischler/in',
    type: 'apprenticeship',
    industry: 'crafts',
    status: 'published',
    min_experience_years: 0,
    salary_min: null,
    salary_max: null,
    required_qualification: 'none',
    languages: [],
    remote_possible: false,
    start_date: null,
    published_at: created_at,
    ...fields,
  };
}

/** Stores thousands of postings with their sites and companies. The search index follows as it does for any write. */
export async function plant(database: Database, postings: Planted[]): Promise<void> {
  const sites = [...new Set(postings.map(({ site }) => site))];
  const companies = [...new Set(sites.map(({ company }) => company))];
  const tables = {
    companies: companies.map((company) => ({
      ...company,
      industry: 'other',
      description: '',
      talent_key: '',
      created_at,
    })),
    sites: sites.map(({ company, ...site }) => {
      return { ...site, company_id: company.id, key: site.id, address: '', place: '', precision: 'exact' };
    }),
    postings: postings.map(({ site, ...posting }) => {
      return { ...posting, site_id: site.id, company_id: site.company.id, description: '', created_at };
    }),
  };
  await database.transaction(async (db) => {
    for (const [table, all] of Object.entries(tables)) await insertRows(db, table, all);
  });
  await database.db.execute('vacuum (analyze)');
}
