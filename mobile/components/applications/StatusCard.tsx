import type { Application, Role } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { Stages } from './Stages';
import { StatusChip, TurnLine } from './StatusChip';

/** Where the application stands, what happens next, whose turn it is and since when. */
export function StatusCard({
  application,
  role,
  children,
}: {
  application: Application;
  role: Role;
  children?: ReactNode;
}): ReactNode {
  const { t } = useText();
  const name =
    role === 'candidate' ? application.company.name : (application.candidateName ?? t('review.deletedCandidate'));
  return (
    <Card>
      <Stages application={application} />
      <Divider />
      <Column gap={8} aria-live="polite" testID="status">
        <Row wrap>
          <StatusChip status={application.status} />
          <TurnLine application={application} />
        </Row>
        <Text variant="lead" weight="medium">
          {t(`steps.${role}_${application.step}`, { name })}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
