import { finalStatuses, openStatuses } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ApplicationCard } from '@/components/applications/ApplicationCard';
import { InterviewCard } from '@/components/applications/InterviewCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState } from '@/components/ui/States';
import { sizes } from '@/constants/theme';
import { useApplications, useInterviews } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

const groups = { open: openStatuses, closed: finalStatuses };
const views = ['open', 'closed', 'interviews'] as const;

function Applications({ group }: { group: keyof typeof groups }): ReactNode {
  const { t } = useText();
  const empty = (
    <EmptyState icon="file-tray-outline" text={t(`application.none_${group}`)}>
      {group === 'open' && <Button label={t('home.findPostings')} onPress={() => go.tab('Map')} />}
    </EmptyState>
  );
  return <PagedList list={useApplications({ status: groups[group].join(',') })} Item={ApplicationCard} empty={empty} />;
}

function Interviews(): ReactNode {
  const { t } = useText();
  return (
    <PagedList
      list={useInterviews()}
      Item={InterviewCard}
      empty={<EmptyState icon="calendar-outline" text={t('interview.none')} />}
    />
  );
}

export function MyApplicationsScreen(): ReactNode {
  const { t } = useText();
  const [view, setView] = useState<(typeof views)[number]>('open');
  return (
    <Screen title={t('application.mine')} holdsList>
      <View style={{ paddingHorizontal: sizes.gutter }}>
        <Segmented
          value={view}
          onChange={setView}
          options={views.map((value) => ({ value, label: t(`application.${value}`) }))}
        />
      </View>
      {view === 'interviews' ? <Interviews /> : <Applications key={view} group={view} />}
    </Screen>
  );
}
