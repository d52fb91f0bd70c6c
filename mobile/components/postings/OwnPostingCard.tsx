import type { OwnPosting } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { postingLooks } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export const OwnPostingCard = memo(function OwnPostingCard({ item }: { item: OwnPosting }): ReactNode {
  const { t } = useText();
  const { id, status, applications, openApplications } = item;
  return (
    <Card gap={6} style={{ flexGrow: 1 }} onPress={() => go.to('Posting', { id })}>
      <Text variant="cardTitle" numberOfLines={2}>
        {item.title}
      </Text>
      <Row wrap gap={12} style={{ rowGap: 4 }}>
        <Badge {...postingLooks[status]} label={t(`posting.status_${status}`)} />
        <Meta
          icon="file-tray-full-outline"
          text={t('editor.applications', { count: applications, open: openApplications })}
        />
        <Meta icon="location-outline" text={item.place} />
        <Meta icon="person-outline" text={item.contact?.name} />
      </Row>
      {status === 'closed' && openApplications > 0 && (
        <Meta tone="warning" icon="alert-circle-outline" text={t('editor.unanswered', { count: openApplications })} />
      )}
    </Card>
  );
});
