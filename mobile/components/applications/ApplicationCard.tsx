import type { ApplicationSummary } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { CompanyCard } from '@/components/companies/CompanyCard';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { go } from '@/navigation/go';
import { joined } from '@/utils/describe';
import { sameItem } from '@/utils/sameItem';
import { todoText, turnLook, turnText } from '@/utils/turn';
import { StageBar } from './Stages';
import { StatusChip } from './StatusChip';

export const ApplicationCard = memo(function ApplicationCard({ item }: { item: ApplicationSummary }): ReactNode {
  const styles = useStyles();
  const texts = useText();
  const { id, company, postingTitle, status } = item;
  const news = item.unread && texts.t('application.news');
  const turn = turnText(item, 'candidate', texts);
  const todo = todoText(item, 'candidate', texts);
  return (
    <CompanyCard
      company={company}
      title={postingTitle}
      label={joined(postingTitle, company.name, texts.words.status[status], news, turn, todo)}
      onPress={() => go.to('Application', { id })}
    >
      <Row wrap gap={6}>
        <StatusChip status={status} />
        {news && <Badge tone="accent" icon="notifications-outline" label={news} />}
      </Row>
      <StageBar application={item} />
      <Meta {...turnLook(item, 'candidate')} text={turn} />
      {todo && (
        <Row spread style={styles.todo}>
          <Text weight="bold" tone="accent">
            {todo}
          </Text>
          <Icon name="chevron-forward" size={16} color="accent" />
        </Row>
      )}
    </CompanyCard>
  );
}, sameItem);

const useStyles = themedStyles((colors) => ({
  todo: {
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: colors.accentTint,
  },
}));
