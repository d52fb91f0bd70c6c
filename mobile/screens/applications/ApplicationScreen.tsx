import type { Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ApplicationPage } from '@/components/applications/ApplicationPage';
import { CandidateMoves } from '@/components/applications/CandidateMoves';
import { InterviewChoice } from '@/components/applications/InterviewChoice';
import { OfferAnswer } from '@/components/applications/OfferAnswer';
import { OfferSection } from '@/components/applications/OfferSection';
import { PostingLink } from '@/components/applications/PostingLink';
import { SentSection } from '@/components/applications/SentSection';
import { StatusCard } from '@/components/applications/StatusCard';
import { TaskSection } from '@/components/applications/TaskSection';
import { Timeline } from '@/components/applications/Timeline';
import { Withdraw } from '@/components/applications/Withdraw';
import { ChatButton } from '@/components/chat/ChatButton';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { Fact } from '@/components/ui/Fact';
import { Card, Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loading, usable } from '@/components/ui/States';
import { useApplication } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { joined } from '@/utils/describe';

function Main({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const wide = useIsWide();
  return (
    <>
      <OfferSection application={application} />
      <InterviewChoice application={application} />
      <TaskSection application={application} />
      {wide && <SentSection title={t('application.sent')} {...application} />}
    </>
  );
}

function Side({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const wide = useIsWide();
  const { contact } = application;
  return (
    <>
      <Timeline events={application.timeline} />
      <Column gap={8}>
        {contact && (
          <Card style={{ paddingVertical: 12 }}>
            <Fact icon="person-outline" label={t('posting.contact')} value={joined(contact.name, contact.jobTitle)} />
          </Card>
        )}
        <PostingLink application={application} />
        <Withdraw application={application} />
      </Column>
      {!wide && <SentSection title={t('application.sent')} {...application} />}
    </>
  );
}

export function ApplicationScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const { t } = useText();
  const { id } = route.params;
  const { source, summary } = useApplication(id);
  const application = usable(source);
  const answering = application?.step === 'answer_offer';
  const wide = useIsWide();
  const chatAtTop = answering || wide;
  const chat = application?.canChat && <ChatButton round={answering && !wide} small={wide} applicationId={id} />;
  return (
    <Screen
      title={t('application.title')}
      width="page"
      onRefresh={source.refetch}
      scrollsUpOn={summary?.step}
      actions={chatAtTop && chat}
      footer={answering ? <OfferAnswer application={application} /> : !chatAtTop && chat}
    >
      {summary ? (
        <ApplicationPage
          source={source}
          heading={<CompanyHeading company={summary.company} title={summary.postingTitle} />}
          Main={Main}
          Side={Side}
        >
          <StatusCard application={summary} role="candidate">
            {application && <CandidateMoves application={application} />}
          </StatusCard>
        </ApplicationPage>
      ) : (
        <Loading of={source} />
      )}
    </Screen>
  );
}
