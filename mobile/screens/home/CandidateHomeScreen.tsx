import type { ReactNode } from 'react';
import { InterviewCard } from '@/components/applications/InterviewCard';
import { News } from '@/components/home/News';
import { TasksStrip } from '@/components/home/TasksStrip';
import { Unread } from '@/components/home/Unread';
import { Section, TwoColumns } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { StaleNotice } from '@/components/ui/States';
import { useAccount } from '@/hooks/account';
import { useInterviews, useTasks } from '@/hooks/applications';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { refresh } from '@/services/cache';

export function CandidateHomeScreen(): ReactNode {
  const { t } = useText();
  const tasks = useTasks();
  const profile = useProfile().data;
  const displayName = useAccount().data?.user.displayName;
  const name = profile?.firstName || displayName?.split(' ')[0];
  const interview = useInterviews().data?.find(({ state }) => state === 'confirmed');
  const main = (
    <>
      <Unread />
      {interview && (
        <Section title={t('home.nextInterview')}>
          <InterviewCard item={interview} />
        </Section>
      )}
      <News />
    </>
  );
  const side = (
    <Section title={t('home.carryOn')}>
      <LinkRow
        icon="map-outline"
        title={t('home.findPostings')}
        detail={t('home.findPostingsHint')}
        onPress={() => go.tab('Map')}
      />
      {profile && profile.completeness < 100 && (
        <LinkRow
          icon="person-outline"
          title={t('home.completeProfile')}
          detail={t('profile.completeness', { percent: profile.completeness })}
          onPress={() => go.tab('Profile')}
        />
      )}
      <LinkRow icon="bookmark-outline" title={t('posting.savedTitle')} onPress={() => go.to('Saved')} />
    </Section>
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
