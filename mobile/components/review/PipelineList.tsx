import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { sizes } from '@/constants/theme';
import { useApplicationCounts } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { laneLabel, laneQuery, lanes, type Lane } from '@/utils/lanes';
import { ApplicantCard } from './ApplicantCard';
import { LaneList } from './LaneList';

/** Leaves part of the chip before the chosen one in sight. */
const PEEK = 72;

interface PipelineListProps {
  postingId?: string;
  q?: string;
  shown: Lane;
  onShow: (lane: Lane) => void;
}

/** One lane at a time, under a row of chips. */
export function PipelineList({ shown, onShow, ...filters }: PipelineListProps): ReactNode {
  const texts = useText();
  const counts = useApplicationCounts(filters);
  const chips = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Partial<Record<Lane, number>>>({});
  const left = lefts[shown] ?? 0;
  useEffect(() => chips.current?.scrollTo({ x: Math.max(0, left - PEEK) }), [left]);
  const empty = (
    <EmptyState icon="file-tray-outline" text={texts.t(filters.q ? 'review.noMatch' : 'review.emptyLane')} />
  );
  return (
    <Column grow gap={8} style={{ marginTop: -4 }}>
      <ScrollView
        ref={chips}
        horizontal
        role="radiogroup"
        aria-label={texts.t('review.byStatus')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, flexShrink: 0 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter }}
      >
        {lanes.map((lane) => (
          <View
            key={lane}
            onLayout={({ nativeEvent: { layout } }) => setLefts((old) => ({ ...old, [lane]: layout.x }))}
          >
            <Chip
              role="radio"
              label={laneLabel(lane, counts, texts)}
              selected={lane === shown}
              onPress={() => onShow(lane)}
            />
          </View>
        ))}
      </ScrollView>
      <LaneList query={{ ...filters, ...laneQuery(shown) }} Item={ApplicantCard} empty={empty} />
    </Column>
  );
}
