import type { CompanyRef } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useTheme';

interface CompanyIdentityProps {
  company: CompanyRef;
  /** Instead of the company's name. */
  title?: string;
  /** Inside a card that stays narrow on wide screens. */
  narrow?: boolean;
  /** Below the title. */
  children?: ReactNode;
}

export function CompanyIdentity({ company, title = company.name, narrow, children }: CompanyIdentityProps): ReactNode {
  return (
    <Row top gap={16}>
      <LogoTile name={company.name} logoPath={company.logoPath} size={64} />
      <Column gap={2} grow style={{ minHeight: 64, justifyContent: 'center' }}>
        <Text variant={useIsWide() && !narrow ? 'title' : 'section'} heading={2}>
          {title}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
