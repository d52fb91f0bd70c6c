import { finalStatuses, openStatuses, type ApplicationStatus, type Sent } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useApplicationCounts, useApplications, type ApplicationsQuery } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { ApplicantCard } from './ApplicantCard';

/** Five columns need more room than the top bar does. */
const COLUMNS_FROM = 1000;

function LaneList({ query, padding }: { query: ApplicationsQuery; padding: number }): ReactNode {
  const { t } = useText();
  const empty = <Text tone="quiet">{t(query?.q ? 'review.noMatch' : 'review.emptyLane')}</Text>;
  return (
    <PagedList
      list={useApplications(query)}
      Item={ApplicantCard}
      empty={empty}
      padding={padding}
      scrollsUpOn={JSON.stringify(query)}
    />
  );
}

/** Applications by status: columns where there is room, else one list under a row of chips. */
export function PipelineLanes({ filters }: { filters: Sent<'countApplications', 'query'> }): ReactNode {
  const { t, words } = useText();
  const counts = useApplicationCounts(filters)?.byStatus;
  const { width } = useWindowDimensions();
  const lane = (name: string, statuses: readonly ApplicationStatus[]): { label: string; status: string } => ({
    label: counts ? `${name} (${statuses.reduce((sum, status) => sum + counts[status], 0)})` : name,
    status: statuses.join(','),
  });
  const allOpen = lane(t('application.open'), openStatuses);
  const lanes = [
    ...openStatuses.map((status) => lane(words.status[status], [status])),
    lane(t('application.closed'), finalStatuses),
  ];
  const [shown, setShown] = useState(allOpen.status);

  if (width >= COLUMNS_FROM) {
    return (
      <Row grow gap={0} style={{ alignItems: 'stretch', paddingHorizontal: sizes.gutter - 6 }}>
        {lanes.map(({ label, status }) => (
          <Column key={status} grow gap={8} testID={`lane-${status}`}>
            <Text variant="cardTitle" heading={2} style={{ paddingHorizontal: 6, flexShrink: 0 }}>
              {label}
            </Text>
            <LaneList query={{ ...filters, status }} padding={6} />
          </Column>
        ))}
      </Row>
    );
  }
  return (
    <Column grow gap={8} style={{ marginTop: -4 }}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('review.byStatus')}
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0, flexShrink: 0 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter }}
      >
        {[allOpen, ...lanes].map(({ label, status }) => (
          <Chip key={status} role="radio" label={label} selected={status === shown} onPress={() => setShown(status)} />
        ))}
      </ScrollView>
      <LaneList query={{ ...filters, status: shown }} padding={sizes.gutter} />
    </Column>
  );
}
