import type { ApplicationSummary, Role } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { isMyTurn, turnLook, turnText } from '@/utils/turn';
import { Stages } from './Stages';
import { StatusChip } from './StatusChip';

/** Where the application stands, what happens next, whose turn it is and since when. */
export function StatusCard({
  application,
  role,
  children,
}: {
  application: ApplicationSummary;
  role: Role;
  children?: ReactNode;
}): ReactNode {
  const texts = useText();
  const { t } = texts;
  const { colors } = useTheme();
  const { tone, icon } = turnLook(application, role);
  const name =
    role === 'candidate' ? application.company.name : (application.candidateName ?? t('review.deletedCandidate'));
  return (
    <Card style={isMyTurn(application, role) && { borderColor: colors.mark }}>
      <Stages application={application} />
      <Divider />
      <Column gap={8} aria-live="polite" testID="status">
        <Row wrap spread>
          <Row gap={6}>
            <Icon name={icon} size={18} color={tone} />
            <Text weight="bold" tone={tone}>
              {turnText(application, role, texts)}
            </Text>
          </Row>
          <StatusChip status={application.status} />
        </Row>
        <Text variant="lead" weight="medium">
          {t(`steps.${role}_${application.step}`, { name })}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
