import { routePath, routes, type CompanyRef } from '@nahstelle/contract';
import { companies } from './tables';

export const logoPath = (logoId: string | null): string | null => logoId && routePath(routes.getLogo, { id: logoId });

/** What to select for `toCompanyRef`. */
export const companyRefColumns = { id: companies.id, name: companies.name, logoId: companies.logoId };

export function toCompanyRef({ id, name, logoId }: { id: string; name: string; logoId: string | null }): CompanyRef {
  return { id, name, logoPath: logoPath(logoId) };
}
