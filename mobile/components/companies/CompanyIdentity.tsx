import type { CompanyRef } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { textSize } from '@/constants/textSize';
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
  // Large text moves below the logo instead of breaking its words.
  const flexBasis = textSize(170 * useWindowDimensions().fontScale);
  return (
    <Row top wrap gap={16}>
      <LogoTile name={company.name} logoPath={company.logoPath} size={64} />
      <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis, minHeight: 64, justifyContent: 'center' }}>
        <Text variant={useIsWide() && !narrow ? 'title' : 'section'} heading={2}>
          {title}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
