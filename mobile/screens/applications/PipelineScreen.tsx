import { limits, type ApplicationSummary } from '@nahstelle/contract';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { TickingContext, type Ticking } from '@/components/review/ApplicantCard';
import { BulkReject } from '@/components/review/BulkReject';
import { PipelineLanes } from '@/components/review/PipelineLanes';
import { PostingPicker } from '@/components/review/PostingPicker';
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

export function PipelineScreen(): ReactNode {
  const { t } = useText();
  const postingId = useRoute<RouteProp<TabParams, 'Applications'>>().params?.postingId;
  const posting = usePosting(postingId).data;
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const [pickingPosting, setPickingPosting] = useState(false);
  const [ticked, setTicked] = useState<ApplicationSummary[]>();

  const ticking = useMemo((): Ticking | undefined => {
    if (!ticked) return undefined;
    const toggle = (application: ApplicationSummary): void => {
      const others = ticked.filter(({ id }) => id !== application.id);
      setTicked(others.length < ticked.length ? others : [...ticked, application].slice(0, limits.bulkReject));
    };
    return { ticked, toggle };
  }, [ticked]);

  const showPosting = (id: string | undefined): void => {
    setPickingPosting(false);
    go.tab('Applications', { postingId: id });
  };

  return (
    <Screen
      title={t('nav.applications')}
      width="page"
      holdsList
      actions={!ticked && <Button kind="plain" label={t('review.select')} onPress={() => setTicked([])} />}
      footer={ticked && <BulkReject ticked={ticked} onDone={() => setTicked(undefined)} />}
    >
      <Column gap={4} style={{ paddingHorizontal: sizes.gutter }}>
        <Row>
          <SearchField label={t('review.search')} value={typed} onChange={setTyped} />
          <IconButton
            icon="options-outline"
            label={t('review.byPosting')}
            active={Boolean(postingId)}
            onPress={() => setPickingPosting(true)}
          />
        </Row>
        {posting && (
          <Row>
            <Chip selected icon="close" label={posting.title} onPress={() => showPosting(undefined)} />
          </Row>
        )}
      </Column>
      <TickingContext value={ticking}>
        <PipelineLanes filters={{ postingId, q }} />
      </TickingContext>
      {pickingPosting && (
        <Dialog title={t('review.byPosting')} onClose={() => setPickingPosting(false)}>
          <PostingPicker
            status="published,paused,closed"
            noneLabel={t('review.allPostings')}
            value={postingId}
            onChange={showPosting}
          />
        </Dialog>
      )}
    </Screen>
  );
}
