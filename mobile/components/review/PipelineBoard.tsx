import { openStatuses } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Loading, StaleNotice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { statusLooks, type Look } from '@/constants/statuses';
import { sizes } from '@/constants/theme';
import { useLoadedCounts } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { laneLabel, laneQuery } from '@/utils/lanes';
import { ColumnCard } from './ApplicantCard';
import { LaneList } from './LaneList';

const PADDING = 6;
const closedLook: Look = { tone: 'quiet', icon: 'file-tray-outline' };

/** A column for each status. */
export const PipelineBoard = memo(function PipelineBoard(filters: {
  postingId?: string;
  q?: string;
  waiting?: true;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const texts = useText();
  const counts = useLoadedCounts(filters);
  if (counts.error && !counts.data) return <Loading of={counts} />;
  const empty = (
    <Text tone="quiet" centred style={styles.empty}>
      {texts.t(filters.q ? 'review.noMatch' : 'review.emptyLane')}
    </Text>
  );
  return (
    <>
      {counts.error && (
        <Column style={{ paddingHorizontal: sizes.gutter }}>
          <StaleNotice of={counts} />
        </Column>
      )}
      <Row grow gap={0} style={styles.board}>
        {(filters.waiting ? openStatuses : ([...openStatuses, 'closed'] as const)).map((lane) => {
          const { tone, icon } = lane === 'closed' ? closedLook : statusLooks[lane];
          return (
            <Column key={lane} grow gap={8} testID={`lane-${lane}`}>
              <Row gap={6} style={[styles.heading, { borderColor: colors[tone] }]}>
                <Icon name={icon} size={18} color={tone} />
                <Text variant="cardTitle" heading={2}>
                  {laneLabel(lane, counts.data, texts)}
                </Text>
              </Row>
              <LaneList
                query={{ ...filters, ...laneQuery(lane) }}
                Item={ColumnCard}
                empty={empty}
                padding={PADDING}
                knownStale={Boolean(counts.error)}
              />
            </Column>
          );
        })}
      </Row>
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  board: { alignItems: 'stretch', paddingHorizontal: sizes.gutter - PADDING },
  heading: { marginHorizontal: PADDING, paddingVertical: 8, borderBottomWidth: 2 },
  empty: {
    padding: 20,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.hairline,
  },
}));
