import { isOpen, type Application } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { OfferSection } from '@/components/applications/OfferSection';
import { SentSection } from '@/components/applications/SentSection';
import { StatusCard } from '@/components/applications/StatusCard';
import { TaskSection } from '@/components/applications/TaskSection';
import { Timeline } from '@/components/applications/Timeline';
import { ChatButton } from '@/components/chat/ChatButton';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { InterviewControls } from '@/components/review/InterviewControls';
import { MoveButtons } from '@/components/review/MoveButtons';
import { MoveDialog, type PlannedMove } from '@/components/review/MoveDialog';
import { PrivateNotes } from '@/components/review/PrivateNotes';
import { TaskDialog } from '@/components/review/TaskDialog';
import { Button } from '@/components/ui/Button';
import { Column, Section, TwoColumns } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { usable, WhenLoaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useApplication } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { joined } from '@/utils/describe';

function Details({ application }: { application: Application }): ReactNode {
  const { t, words, format } = useText();
  const [addingTask, setAddingTask] = useState(false);
  const { id, status, review, candidateName } = application;
  const main = (
    <>
      <StatusCard application={application} role="recruiter">
        {isOpen(status) && (
          <Button
            small
            kind="outline"
            icon="clipboard-outline"
            label={t('review.addTask')}
            onPress={() => setAddingTask(true)}
          />
        )}
      </StatusCard>
      {status === 'interview' && <InterviewControls application={application} />}
      <OfferSection application={application} />
      <TaskSection tasks={application.tasks} open={isOpen(status)} />
      {candidateName !== null && <SentSection title={t('review.letterAndDocuments')} {...application} />}
      {review?.profile && (
        <Section title={t('nav.profile')}>
          <ProfileSummary profile={review.profile} />
        </Section>
      )}
    </>
  );
  const side = (
    <>
      <Timeline events={application.timeline} />
      {candidateName !== null && <PrivateNotes applicationId={id} notes={review?.notes ?? []} />}
      <Column>
        {review?.earlierAttempts.map((earlier) => (
          <LinkRow
            key={earlier.id}
            icon="time-outline"
            title={t('review.earlierAttempt')}
            detail={joined(format.date(earlier.createdAt), words.status[earlier.status])}
            onPress={() => go.to('Application', { id: earlier.id })}
          />
        ))}
        <LinkRow
          icon="megaphone-outline"
          title={t('application.toPosting')}
          detail={joined(t(`posting.status_${application.postingStatus}`), application.contact?.name)}
          onPress={() => go.to('Posting', { id: application.postingId })}
        />
      </Column>
    </>
  );
  return (
    <>
      <Column gap={0}>
        <Text variant="title" heading={2}>
          {candidateName ?? t('review.deletedCandidate')}
        </Text>
        <Text variant="lead" tone="quiet">
          {application.postingTitle}
        </Text>
      </Column>
      <TwoColumns main={main} side={side} />
      {addingTask && <TaskDialog applicationId={id} onClose={() => setAddingTask(false)} />}
    </>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const { t } = useText();
  const source = useApplication(route.params.id);
  const loaded = usable(source);
  const [planned, setPlanned] = useState<PlannedMove>();
  return (
    <Screen
      title={t('application.title')}
      width="page"
      onRefresh={source.refetch}
      actions={loaded?.canChat && <ChatButton round applicationId={loaded.id} />}
      footer={loaded && isOpen(loaded.status) && <MoveButtons application={loaded} onPlan={setPlanned} />}
    >
      <WhenLoaded source={source}>{(application) => <Details application={application} />}</WhenLoaded>
      {planned && <MoveDialog {...planned} onClose={() => setPlanned(undefined)} />}
    </Screen>
  );
}
