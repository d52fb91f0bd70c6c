import type { ApplicationSummary, Role } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { isMyTurn, turnLook, turnParts } from '@/utils/turn';
import { LookDot } from './LookDot';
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
  const look = turnLook(application, role);
  const [whose, since] = turnParts(application, role, texts);
  const name =
    role === 'candidate' ? application.company.name : (application.candidateName ?? t('review.deletedCandidate'));
  return (
    <Card style={isMyTurn(application, role) && { borderColor: colors.mark }}>
      <Stages application={application} />
      <Divider />
      <Column gap={8} aria-live="polite" testID="status">
        <Row wrap spread>
          <Row gap={10}>
            <LookDot {...look} />
            <Column gap={0} style={{ flexShrink: 1 }}>
              <Text weight="bold" tone={look.tone === 'quiet' ? 'text' : look.tone}>
                {whose}
              </Text>
              {since && (
                <Text variant="meta" tone="quiet">
                  {since}
                </Text>
              )}
            </Column>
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
