import type { Invitation, Member, Team } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Row, Section } from '@/components/ui/Layout';
import { useRevokeInvitation } from '@/hooks/companies';
import { useText } from '@/hooks/useText';
import { useUserId } from '@/stores/session';
import { joined } from '@/utils/describe';
import { EditMemberDialog, InviteDialog, SuccessorDialog } from './MemberDialogs';
import { Person } from './Person';

function MemberCard({ member, team, byAdmin }: { member: Member; team: Team; byAdmin: boolean }): ReactNode {
  const { t } = useText();
  const isMe = member.userId === useUserId();
  const [dialog, setDialog] = useState<'edit' | 'handOver' | 'remove' | 'leave'>();
  const close = (): void => setDialog(undefined);
  const colleagues = team.members.filter(({ userId }) => userId !== member.userId);
  const button = (label: string, opens: typeof dialog, danger?: boolean): ReactNode => (
    <Button
      kind="plain"
      danger={danger}
      label={label}
      fullLabel={`${label}: ${member.displayName}`}
      onPress={() => setDialog(opens)}
    />
  );
  return (
    <Card gap={4}>
      <Person
        name={member.displayName}
        details={[joined(member.jobTitle, t('map.postings', { count: member.postings })), member.email]}
        badge={member.isAdmin && <Badge tone="accent" label={t('company.admin')} />}
      />
      {(byAdmin || isMe) && (
        <Row wrap gap={0} style={{ marginHorizontal: -13, marginBottom: -10, maxWidth: undefined }}>
          {button(t('common.edit'), 'edit')}
          {byAdmin && colleagues.length > 0 && button(t('company.handOver'), 'handOver')}
          {isMe ? button(t('company.leave'), 'leave', true) : button(t('company.remove'), 'remove', true)}
        </Row>
      )}
      {dialog === 'edit' ? (
        <EditMemberDialog member={member} byAdmin={byAdmin} onClose={close} />
      ) : (
        dialog && <SuccessorDialog kind={dialog} member={member} colleagues={colleagues} onClose={close} />
      )}
    </Card>
  );
}

function InvitationCard({ invitation: { id, email, expiresAt } }: { invitation: Invitation }): ReactNode {
  const { t, format } = useText();
  const revoke = useRevokeInvitation();
  return (
    <Card>
      <Fact icon="mail-outline" label={t('company.invitedUntil', { date: format.date(expiresAt) })} value={email}>
        <Button
          kind="plain"
          danger
          label={t('company.revoke')}
          fullLabel={`${t('company.revoke')}: ${email}`}
          busy={revoke.isPending}
          onPress={() => revoke.mutate({ params: { id } })}
        />
      </Fact>
    </Card>
  );
}

export function TeamSection({ team, byAdmin }: { team: Team; byAdmin: boolean }): ReactNode {
  const { t } = useText();
  const [inviting, setInviting] = useState(false);
  return (
    <Section
      title={t('company.team')}
      action={
        byAdmin && <Button kind="plain" icon="add" label={t('company.invite')} onPress={() => setInviting(true)} />
      }
    >
      {team.members.map((member) => (
        <MemberCard key={member.userId} member={member} team={team} byAdmin={byAdmin} />
      ))}
      {team.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Section>
  );
}
