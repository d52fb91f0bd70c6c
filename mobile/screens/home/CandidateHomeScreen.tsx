import type { ReactNode } from 'react';
import { InterviewCard } from '@/components/applications/InterviewCard';
import { CarryOn } from '@/components/home/CarryOn';
import { News } from '@/components/home/News';
import { TasksStrip } from '@/components/home/TasksStrip';
import { Unread } from '@/components/home/Unread';
import { Section, TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StaleNotice } from '@/components/ui/States';
import { useAccount, useNotices } from '@/hooks/account';
import { useInterviews, useTasks } from '@/hooks/applications';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { refresh } from '@/services/cache';

export function CandidateHomeScreen(): ReactNode {
  const { t } = useText();
  const tasks = useTasks();
  const profile = useProfile().data;
  const displayName = useAccount().data?.user.displayName;
  const name = profile?.firstName || displayName?.split(' ')[0];
  const interview = useInterviews().data?.find(({ state }) => state === 'confirmed');
  const wide = useIsWide();
  // Without news, the main column would stand empty beside the links.
  const hasNews = Boolean(useNotices().data?.length);
  const next = interview && (
    <Section title={t('home.nextInterview')}>
      <InterviewCard item={interview} />
    </Section>
  );
  const main = (
    <>
      <Unread />
      {!wide && next}
      {hasNews ? <News /> : <CarryOn />}
    </>
  );
  const side = (
    <>
      {wide && next}
      {hasNews && <CarryOn />}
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
