import type { ApplicationSummary } from '@nahstelle/contract';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { BulkReject } from '@/components/review/BulkReject';
import { PipelineBoard } from '@/components/review/PipelineBoard';
import { PipelineList } from '@/components/review/PipelineList';
import { PostingPicker } from '@/components/review/PostingPicker';
import { TickingContext, tickingOf } from '@/components/review/ticking';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { sizes } from '@/constants/theme';
import { usePosting } from '@/hooks/postings';
import { useDebounced } from '@/hooks/useDebounced';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { TabParams } from '@/navigation/routes';
import { joined } from '@/utils/describe';
import { lanes } from '@/utils/lanes';

/** Five columns need more room than the top bar does. */
const BOARD_FROM = 1000;

export function PipelineScreen(): ReactNode {
  const { t } = useText();
  const asBoard = useWindowDimensions().width >= BOARD_FROM;
  const { params } = useRoute<RouteProp<TabParams, 'Applications'>>();
  const postingId = params?.postingId;
  const lane = lanes.find((name) => name === params?.lane) ?? 'open';
  const posting = usePosting(postingId).data;
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const [pickingPosting, setPickingPosting] = useState(false);
  const [ticked, setTicked] = useState<ApplicationSummary[]>();
  const ticking = useMemo(() => ticked && tickingOf(ticked, setTicked), [ticked]);

  const show = (change: TabParams['Applications']): void => {
    setPickingPosting(false);
    go.tab('Applications', { ...params, ...change });
  };
  const byPosting = {
    icon: 'options-outline',
    label: t('review.byPosting'),
    onPress: () => setPickingPosting(true),
  } as const;

  return (
    <Screen
      title={t('nav.applications')}
      width="page"
      holdsList
      actions={
        <Button
          kind="plain"
          label={t(ticked ? 'review.endSelecting' : 'review.select')}
          onPress={() => setTicked(ticked ? undefined : [])}
        />
      }
      footer={ticked && <BulkReject ticked={ticked} onDone={() => setTicked(undefined)} />}
    >
      <Column gap={4} style={{ paddingHorizontal: sizes.gutter }}>
        <Row>
          <SearchField label={t('review.search')} value={typed} onChange={setTyped} />
          {asBoard ? (
            <>
              <Chip
                role="checkbox"
                icon="hand-right-outline"
                label={t('home.waiting')}
                selected={lane === 'waiting'}
                onPress={() => show({ lane: lane === 'waiting' ? undefined : 'waiting' })}
              />
              <Chip {...byPosting} />
            </>
          ) : (
            <IconButton {...byPosting} active={Boolean(postingId)} />
          )}
        </Row>
        {posting && (
          <Row>
            <Chip
              selected
              icon="close"
              label={joined(posting.title, posting.place)}
              onPress={() => show({ postingId: undefined })}
            />
          </Row>
        )}
      </Column>
      <TickingContext value={ticking}>
        {asBoard ? (
          <PipelineBoard postingId={postingId} q={q} waiting={lane === 'waiting' || undefined} />
        ) : (
          <PipelineList postingId={postingId} q={q} shown={lane} onShow={(next) => show({ lane: next })} />
        )}
      </TickingContext>
      {pickingPosting && (
        <Dialog title={t('review.byPosting')} onClose={() => setPickingPosting(false)}>
          <PostingPicker
            status="published,paused,closed"
            noneLabel={t('review.allPostings')}
            value={postingId}
            onChange={(id) => show({ postingId: id })}
          />
        </Dialog>
      )}
    </Screen>
  );
}
