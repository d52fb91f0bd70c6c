import type { ApplicationSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Meta } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

export function ApplicantHeading({ application }: { application: ApplicationSummary }): ReactNode {
  const { t, format } = useText();
  const { candidateName, postingTitle, place, createdAt } = application;
  return (
    <Row top gap={16}>
      <LogoTile round name={candidateName ?? '?'} size={64} />
      <Column gap={2} grow>
        <Text variant="section" heading={2}>
          {candidateName ?? t('review.deletedCandidate')}
        </Text>
        <Text weight="medium">{postingTitle}</Text>
        <Row wrap gap={12} style={{ rowGap: 2 }}>
          <Meta icon="location-outline" text={place} />
          <Meta icon="paper-plane-outline" text={t('review.appliedOn', { date: format.date(createdAt) })} />
        </Row>
      </Column>
    </Row>
  );
}
