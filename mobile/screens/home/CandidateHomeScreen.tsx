import type { ReactNode } from 'react';
import { InterviewCard } from '@/components/applications/InterviewCard';
import { CarryOn } from '@/components/home/CarryOn';
import { News } from '@/components/home/News';
import { OnceShown } from '@/components/home/OnceShown';
import { TasksStrip } from '@/components/home/TasksStrip';
import { Unread } from '@/components/home/Unread';
import { Section, TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StaleNotice } from '@/components/ui/States';
import { useAccount } from '@/hooks/account';
import { useInterviews, useTasks } from '@/hooks/applications';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { refresh } from '@/services/cache';

function Home(): ReactNode {
  const { t } = useText();
  const tasks = useTasks();
  const profile = useProfile().data;
  const displayName = useAccount().data?.user.displayName;
  const name = profile?.firstName || displayName?.split(' ')[0];
  const interview = useInterviews().data?.find(({ state }) => state === 'confirmed');
  const wide = useIsWide();
  const next = interview && (
    <Section title={t('home.nextInterview')}>
      <InterviewCard item={interview} />
    </Section>
  );
  const main = (
    <>
      <Unread />
      {!wide && next}
      <News empty={wide ? t('application.noNews') : undefined} />
    </>
  );
  const side = (
    <>
      {wide && next}
      <CarryOn />
    </>
  );
  return (
    <Screen
      title={name ? t('home.hello', { name }) : t('nav.home')}
      width="page"
      onRefresh={() => refresh('application')}
    >
      <StaleNotice of={tasks} />
      <TasksStrip tasks={tasks} />
      <TwoColumns main={main} side={side} />
    </Screen>
  );
}

export function CandidateHomeScreen(): ReactNode {
  return (
    <OnceShown>
      <Home />
    </OnceShown>
  );
}
