import { isOpen, type Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { CandidateMoves, Withdraw } from '@/components/applications/CandidateMoves';
import { InterviewChoice } from '@/components/applications/InterviewChoice';
import { OfferSection } from '@/components/applications/OfferSection';
import { SentSection } from '@/components/applications/SentSection';
import { StatusCard } from '@/components/applications/StatusCard';
import { TaskSection } from '@/components/applications/TaskSection';
import { Timeline } from '@/components/applications/Timeline';
import { ChatButton } from '@/components/chat/ChatButton';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { Fact } from '@/components/ui/Fact';
import { Card, Column, Row, TwoColumns } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { usable, WhenLoaded } from '@/components/ui/States';
import { useApplication } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { joined } from '@/utils/describe';
import { pendingInterview } from '@/utils/turn';

function Details({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const { contact, postingStatus } = application;
  const interview = pendingInterview(application);
  const main = (
    <>
      <StatusCard application={application} role="candidate">
        <CandidateMoves application={application} />
      </StatusCard>
      {interview && <InterviewChoice key={interview.id} interview={interview} />}
      <OfferSection application={application} />
      <TaskSection tasks={application.tasks} open={isOpen(application.status)} />
      <Timeline events={application.timeline} />
    </>
  );
  const side = (
    <>
      <Column>
        {contact && (
          <Card>
            <Fact icon="person-outline" label={t('posting.contact')} value={joined(contact.name, contact.jobTitle)} />
          </Card>
        )}
        <LinkRow
          icon="megaphone-outline"
          title={t('application.toPosting')}
          detail={postingStatus === 'published' ? undefined : t(`posting.status_${postingStatus}`)}
          onPress={() => go.to('Posting', { id: application.postingId })}
        />
      </Column>
      <SentSection title={t('application.sent')} {...application} />
    </>
  );
  return (
    <>
      <CompanyHeading company={application.company} title={application.postingTitle} />
      <TwoColumns main={main} side={side} />
    </>
  );
}

export function ApplicationScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const { t } = useText();
  const source = useApplication(route.params.id);
  const loaded = usable(source);
  const footer = loaded && (loaded.canChat || isOpen(loaded.status)) && (
    <Row wrap>
      <Withdraw application={loaded} />
      {loaded.canChat && <ChatButton applicationId={loaded.id} />}
    </Row>
  );
  return (
    <Screen title={t('application.title')} width="page" onRefresh={source.refetch} footer={footer}>
      <WhenLoaded source={source}>{(application) => <Details application={application} />}</WhenLoaded>
    </Screen>
  );
}
