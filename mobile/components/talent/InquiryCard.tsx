import { limits, type Inquiry } from '@nahstelle/contract';
import { addDays } from 'date-fns/addDays';
import { memo, useState, type ReactNode } from 'react';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { NoteDialog } from '@/components/form/NoteDialog';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Fact, Meta } from '@/components/ui/Fact';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAnswerInquiry } from '@/hooks/talent';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { showFailure } from '@/services/toast';
import { useRole } from '@/stores/session';
import { joined } from '@/utils/describe';
import { InquiryBadge } from './InquiryBadge';

function Answer({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { t } = useText();
  const answer = useAnswerInquiry();
  const [declining, setDeclining] = useState(false);
  const params = { id: inquiry.id };
  const accept = (): void =>
    void answer
      .mutateAsync({ params, body: { accept: true } })
      .then(({ conversationId }) => conversationId && go.to('Chat', { id: conversationId }), showFailure);
  return (
    <>
      <Text variant="meta" tone="quiet">
        {t('talent.acceptHint')}
      </Text>
      <Row wrap>
        <Button small kind="outline" label={t('common.decline')} onPress={() => setDeclining(true)} />
        <Button small grow label={t('common.accept')} busy={answer.isPending} onPress={accept} />
      </Row>
      {declining && (
        <NoteDialog
          title={t('talent.decline')}
          label={t('talent.declineReason')}
          action={t('common.decline')}
          send={(reason) => answer.mutateAsync({ params, body: { accept: false, reason } })}
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
}

export const InquiryCard = memo(function InquiryCard({ item }: { item: Inquiry }): ReactNode {
  const { t, format } = useText();
  const received = useRole() === 'candidate';
  const [profileShown, setProfileShown] = useState(false);
  const { state, candidate, conversationId, postingId, postingTitle } = item;
  const expiresAt = addDays(item.createdAt, limits.inquiryDays).toISOString();
  const name = candidate ? `${candidate.profile.firstName} ${candidate.profile.lastName}`.trim() : item.initials;
  return (
    <Card>
      {received ? (
        <CompanyHeading company={item.company} title={postingTitle ?? t('talent.interested')} />
      ) : (
        <Text variant="section">{name}</Text>
      )}
      <Row wrap>
        <InquiryBadge state={state} />
        <Meta
          icon="calendar-outline"
          text={
            state === 'pending'
              ? t('talent.openUntil', { date: format.date(expiresAt) })
              : format.date(item.answeredAt ?? expiresAt)
          }
        />
      </Row>
      <Column gap={2}>
        <Text variant="lead" selectable>
          {item.message}
        </Text>
        <Text variant="meta" tone="quiet">
          {joined(item.contact.name, item.contact.jobTitle, format.date(item.createdAt))}
        </Text>
      </Column>
      <Fact icon="chatbubble-outline" label={t('talent.reason')} value={item.reason} />
      {postingId && postingTitle && (
        <Button
          small
          kind="outline"
          icon="megaphone-outline"
          label={received ? t('application.toPosting') : postingTitle}
          onPress={() => go.to('Posting', { id: postingId })}
        />
      )}
      {received && state === 'pending' && <Answer key={item.id} inquiry={item} />}
      {conversationId && (
        <Row wrap>
          {candidate && (
            <Button small grow kind="outline" label={t('nav.profile')} onPress={() => setProfileShown(true)} />
          )}
          <Button
            small
            grow
            icon="chatbubble-outline"
            label={t('chat.open')}
            onPress={() => go.to('Chat', { id: conversationId })}
          />
        </Row>
      )}
      {profileShown && candidate && (
        <Dialog title={name} onClose={() => setProfileShown(false)}>
          <ProfileSummary profile={candidate.profile} />
          {candidate.documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Dialog>
      )}
    </Card>
  );
});
