import type { Company } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

export function CompanyIdentity({ company }: { company: Company }): ReactNode {
  const { words } = useText();
  return (
    <Row gap={16}>
      <LogoTile name={company.name} logoPath={company.logoPath} size={64} />
      <Column gap={0} grow>
        <Text variant="section" heading={2}>
          {company.name}
        </Text>
        <Text tone="quiet">{words.industry[company.industry]}</Text>
      </Column>
    </Row>
  );
}
