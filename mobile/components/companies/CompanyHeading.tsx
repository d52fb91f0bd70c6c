import type { CompanyRef } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

/** The top of a detail page: logo, title and the link to the company. */
export function CompanyHeading({
  company,
  title,
  linked = true,
}: {
  company: CompanyRef;
  title: string;
  linked?: boolean;
}): ReactNode {
  const { t } = useText();
  return (
    <Row top gap={16}>
      <LogoTile name={company.name} logoPath={company.logoPath} size={64} />
      <Column gap={0} grow>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        <Touchable
          aria-label={t('company.open', { name: company.name })}
          disabled={!linked}
          onPress={() => go.to('Company', { id: company.id })}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: 2,
            alignSelf: 'flex-start',
            maxWidth: '100%',
            minHeight: sizes.touch,
            paddingVertical: 10,
            marginTop: -6,
            marginBottom: -10,
          }}
        >
          <Text variant="lead" weight="medium" tone="accent">
            {company.name}
          </Text>
          <Icon name="chevron-forward" size={16} color="accent" />
        </Touchable>
      </Column>
    </Row>
  );
}
