import { isOpen, type Application, type ApplicationStatus } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { ApplicationPage } from '@/components/applications/ApplicationPage';
import { OfferSection } from '@/components/applications/OfferSection';
import { PostingLink } from '@/components/applications/PostingLink';
import { SentSection } from '@/components/applications/SentSection';
import { StatusCard } from '@/components/applications/StatusCard';
import { TaskSection } from '@/components/applications/TaskSection';
import { Timeline } from '@/components/applications/Timeline';
import { ChatButton } from '@/components/chat/ChatButton';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { ApplicantHeading } from '@/components/review/ApplicantHeading';
import { EarlierAttempts } from '@/components/review/EarlierAttempts';
import { GiveTask } from '@/components/review/GiveTask';
import { InterviewControls } from '@/components/review/InterviewControls';
import { MoveButtons } from '@/components/review/MoveButtons';
import { MoveDialog } from '@/components/review/MoveDialog';
import { NextWaiting } from '@/components/review/NextWaiting';
import { PrivateNotes } from '@/components/review/PrivateNotes';
import { ReviewPrompts } from '@/components/review/ReviewPrompts';
import { Column, Row, Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loading, usable } from '@/components/ui/States';
import { useApplication } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

function Main({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const { review, candidateName } = application;
  return (
    <>
      <OfferSection application={application} />
      <InterviewControls application={application} />
      <TaskSection application={application} />
      {candidateName !== null && <SentSection title={t('review.letterAndDocuments')} {...application} />}
      {review?.profile && (
        <Section title={t('nav.profile')}>
          <ProfileSummary profile={review.profile} />
        </Section>
      )}
    </>
  );
}

function Side({ application }: { application: Application }): ReactNode {
  const { id, review, candidateName } = application;
  return (
    <>
      <Timeline events={application.timeline} />
      {candidateName !== null && <PrivateNotes applicationId={id} notes={review?.notes ?? []} />}
      <Column gap={8}>
        {review && <EarlierAttempts attempts={review.earlierAttempts} />}
        <PostingLink application={application} />
      </Column>
    </>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const { t } = useText();
  const { id } = route.params;
  const { source, summary } = useApplication(id);
  const application = usable(source);
  const open = application && isOpen(application.status);
  const [planned, setPlanned] = useState<ApplicationStatus>();
  return (
    <Screen
      title={t('application.title')}
      width="page"
      onRefresh={source.refetch}
      actions={<NextWaiting after={id} />}
      footer={open && <MoveButtons application={application} onPlan={setPlanned} />}
    >
      {summary ? (
        <ApplicationPage source={source} heading={<ApplicantHeading application={summary} />} Main={Main} Side={Side}>
          <StatusCard application={summary} role="recruiter">
            {application && <ReviewPrompts application={application} />}
            {(open || application?.canChat) && (
              <Row wrap>
                {application.canChat && <ChatButton small grow applicationId={id} />}
                {open && <GiveTask applicationId={id} />}
              </Row>
            )}
          </StatusCard>
        </ApplicationPage>
      ) : (
        <Loading of={source} />
      )}
      {planned && application && (
        <MoveDialog to={planned} application={application} onClose={() => setPlanned(undefined)} />
      )}
    </Screen>
  );
}
