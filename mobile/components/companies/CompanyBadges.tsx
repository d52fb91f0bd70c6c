import type { Company } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';

/** Below a company's name: its industry, and how many postings it has open. */
export function CompanyBadges({ company: { industry, openPostings } }: { company: Company }): ReactNode {
  const { t, words } = useText();
  const count = Object.values(openPostings).reduce((sum, ofType) => sum + ofType, 0);
  return (
    <Row wrap gap={6} style={{ marginTop: 4 }}>
      <Badge icon="business-outline" label={words.industry[industry]} />
      {count > 0 && <Badge tone="accent" icon="briefcase-outline" label={t('company.openPostings', { count })} />}
    </Row>
  );
}
