import type { PostingSummary } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { CompanyCard } from '@/components/companies/CompanyCard';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Layout';
import { postingLooks, typeIcons } from '@/constants/statuses';
import { usePostingMarks } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { joined, payText } from '@/utils/describe';
import { daysSince } from '@/utils/format';

const NEW_FOR_DAYS = 3;

export const PostingCard = memo(function PostingCard({
  item,
  highlighted,
}: {
  item: PostingSummary;
  highlighted?: boolean;
}): ReactNode {
  const texts = useText();
  const { t, words, format } = texts;
  const marks = usePostingMarks();
  const { id, title, company, type, status, publishedAt } = item;
  const where = joined(item.place, item.distanceKm !== undefined && format.distance(item.distanceKm));
  const pay = payText(item, texts);
  const gone = status !== 'published' && t(`posting.status_${status}`);
  const applied = marks?.appliedPostingIds.includes(id) && t('posting.applied');
  const saved = marks?.savedPostingIds.includes(id) && t('posting.saved');
  const isNew = !gone && !applied && publishedAt !== null && daysSince(publishedAt) <= NEW_FOR_DAYS;
  return (
    <CompanyCard
      company={company}
      title={title}
      label={joined(title, company.name, where, pay, words.type[type], gone, applied, saved)}
      highlighted={highlighted}
      onPress={() => go.to('Posting', { id })}
    >
      <Row wrap gap={12} style={{ rowGap: 2 }}>
        <Meta icon="location-outline" text={where} />
        <Meta icon="cash-outline" text={pay} />
      </Row>
      <Row wrap gap={6} style={{ marginTop: 2 }}>
        <Badge icon={typeIcons[type]} label={words.type[type]} />
        {gone && <Badge {...postingLooks[status]} label={gone} />}
        {applied && <Badge tone="success" icon="checkmark" label={applied} />}
        {saved && <Badge tone="warning" icon="bookmark" label={saved} />}
        {isNew && <Badge tone="accent" label={t('posting.new')} />}
      </Row>
    </CompanyCard>
  );
});
