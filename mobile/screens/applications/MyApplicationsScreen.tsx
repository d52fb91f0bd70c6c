import { limits } from '@nahstelle/contract';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ApplicationCard } from '@/components/applications/ApplicationCard';
import { InterviewCard } from '@/components/applications/InterviewCard';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState } from '@/components/ui/States';
import { sizes } from '@/constants/theme';
import { useApplications, useInterviews } from '@/hooks/applications';
import { useColumns } from '@/hooks/useColumns';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { laneQuery } from '@/utils/lanes';

const views = ['open', 'closed', 'interviews'] as const;

export function MyApplicationsScreen(): ReactNode {
  const { t } = useText();
  const columns = useColumns();
  const [view, setView] = useState<(typeof views)[number]>('open');
  // All three load together, so that switching shows no skeleton, and news in another view can be pointed at.
  const open = useApplications({ ...laneQuery('open'), limit: limits.pageMax });
  const closed = useApplications(laneQuery('closed'));
  const interviews = useInterviews();
  const myTurnFirst = useMemo(
    () => open.data && [...open.data].sort((a, b) => Number(b.turn === 'candidate') - Number(a.turn === 'candidate')),
    [open.data]
  );
  const unreadClosed = closed.data?.filter(({ unread }) => unread).length;

  const lists = {
    open: (
      <PagedList
        list={{ ...open, data: myTurnFirst }}
        Item={ApplicationCard}
        columns={columns}
        header={
          unreadClosed ? (
            <LinkRow
              icon="notifications-outline"
              title={t('application.decided', { count: unreadClosed })}
              onPress={() => setView('closed')}
            />
          ) : null
        }
        empty={
          <EmptyState icon="file-tray-outline" text={t('application.none_open')}>
            <Button label={t('home.findPostings')} onPress={() => go.tab('Map')} />
          </EmptyState>
        }
      />
    ),
    closed: (
      <PagedList
        list={closed}
        Item={ApplicationCard}
        columns={columns}
        empty={<EmptyState icon="file-tray-outline" text={t('application.none_closed')} />}
      />
    ),
    interviews: (
      <PagedList
        list={interviews}
        Item={InterviewCard}
        columns={columns}
        empty={<EmptyState icon="calendar-outline" text={t('interview.none')} />}
      />
    ),
  };
  return (
    <Screen title={t('application.mine')} width="page" holdsList>
      <View style={{ paddingHorizontal: sizes.gutter, maxWidth: sizes.authCard }}>
        <Segmented
          value={view}
          onChange={setView}
          options={views.map((value) => ({ value, label: t(`application.${value}`) }))}
        />
      </View>
      <Fragment key={view}>{lists[view]}</Fragment>
    </Screen>
  );
}
