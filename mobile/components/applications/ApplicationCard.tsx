import type { ApplicationSummary } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { CompanyCard } from '@/components/companies/CompanyCard';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { joined } from '@/utils/describe';
import { turnText } from '@/utils/turn';
import { StageBar } from './Stages';
import { StatusChip, TurnLine } from './StatusChip';

export const ApplicationCard = memo(function ApplicationCard({ item }: { item: ApplicationSummary }): ReactNode {
  const texts = useText();
  const { id, company, postingTitle, status } = item;
  const news = item.unread && texts.t('application.news');
  return (
    <CompanyCard
      company={company}
      title={postingTitle}
      label={joined(postingTitle, company.name, texts.words.status[status], news, turnText(item, 'candidate', texts))}
      onPress={() => go.to('Application', { id })}
    >
      <Row wrap gap={6}>
        <StatusChip status={status} />
        {news && <Badge tone="accent" icon="notifications-outline" label={news} />}
      </Row>
      <StageBar application={item} />
      <TurnLine application={item} />
    </CompanyCard>
  );
});
