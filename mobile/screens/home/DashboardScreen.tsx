import type { ReactNode } from 'react';
import { InterviewCard } from '@/components/applications/InterviewCard';
import { AllClear } from '@/components/home/AllClear';
import { Funnel } from '@/components/home/Funnel';
import { News } from '@/components/home/News';
import { OnceShown } from '@/components/home/OnceShown';
import { Unread } from '@/components/home/Unread';
import { OwnPostingCard } from '@/components/postings/OwnPostingCard';
import { PublishingBlocked } from '@/components/postings/PublishingBlocked';
import { ApplicantCard } from '@/components/review/ApplicantCard';
import { Button } from '@/components/ui/Button';
import { Section, TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ShortList } from '@/components/ui/ShortList';
import { EmptyState, StaleNotice } from '@/components/ui/States';
import { useApplicationCounts, useApplications, useInterviews } from '@/hooks/applications';
import { useOwnPostings } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { go } from '@/navigation/go';
import { refresh } from '@/services/cache';
import { laneLabel } from '@/utils/lanes';

const SHOWN = 5;

function Dashboard(): ReactNode {
  const texts = useText();
  const { t } = texts;
  const wide = useIsWide();
  const waiting = useApplications({ waiting: true, limit: SHOWN });
  const counts = useApplicationCounts();
  const interviews = useInterviews({ limit: 3 });
  const postings = useOwnPostings({ limit: SHOWN });
  const newPosting = (): void => go.to('NewPosting');
  const first = postings.data?.length === 0;

  const main = (
    <>
      <Section
        title={laneLabel('waiting', counts, texts)}
        action={
          <Button
            kind="plain"
            label={t('common.all')}
            fullLabel={t('home.allApplications')}
            onPress={() => go.tab('Applications', counts?.waiting ? { lane: 'waiting' } : {})}
          />
        }
      >
        {waiting.data?.length === 0 && <AllClear text={t('home.nothingWaits')} />}
        <ShortList list={waiting} Item={ApplicantCard} most={SHOWN} />
      </Section>
      {wide && <News />}
    </>
  );
  const side = (
    <>
      <Section title={t('home.interviews')}>
        <ShortList list={interviews} Item={InterviewCard} empty={t('interview.none')} />
      </Section>
      {!wide && <News />}
      <Section
        title={t('home.postings')}
        action={
          <Button
            kind="plain"
            label={t('common.all')}
            fullLabel={t('review.allPostings')}
            onPress={() => go.to('OwnPostings')}
          />
        }
      >
        <ShortList list={postings} Item={OwnPostingCard} most={SHOWN} />
      </Section>
    </>
  );
  return (
    <Screen
      title={t('nav.dashboard')}
      width="page"
      onRefresh={() => refresh('application')}
      actions={!first && <Button small icon="add" label={t('editor.new')} onPress={newPosting} />}
    >
      <StaleNotice of={waiting} />
      <PublishingBlocked />
      <Unread />
      {first ? (
        <EmptyState icon="megaphone-outline" text={t('home.noPostings')}>
          <Button icon="add" label={t('editor.new')} onPress={newPosting} />
        </EmptyState>
      ) : (
        <>
          <Funnel counts={counts} />
          <TwoColumns main={main} side={side} />
        </>
      )}
    </Screen>
  );
}

export function DashboardScreen(): ReactNode {
  return (
    <OnceShown>
      <Dashboard />
    </OnceShown>
  );
}
