import type { TimelineEvent } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { eventLooks } from '@/constants/events';
import { statusLooks } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { LookDot } from './LookDot';

export type ShownEvent = Omit<TimelineEvent, 'id' | 'at'> & { at?: string };

export function TimelineEntry({ event, last = true }: { event: ShownEvent; last?: boolean }): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  // A deleted account takes its name and its tasks' titles with it.
  const { kind, status = 'submitted', subject = t('timeline.deleted'), note, slots, at } = event;
  return (
    <Row gap={12} style={{ alignItems: 'stretch' }}>
      <View style={styles.rail}>
        <LookDot {...(kind === 'status' ? statusLooks[status] : eventLooks[kind])} />
        {!last && <View style={styles.line} />}
      </View>
      <Column gap={2} grow style={{ paddingTop: 4, paddingBottom: last ? 0 : 16 }}>
        <Text weight="bold">{t(`timeline.${kind === 'status' ? status : kind}`, { subject })}</Text>
        {at && (
          <Text variant="meta" tone="quiet">
            {format.dateTime(at)}
          </Text>
        )}
        {slots?.map((slot) => (
          <Text key={slot.start}>{format.slot(slot)}</Text>
        ))}
        {note ? (
          <Text selectable style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/** Both sides see the same one, newest first. */
export function Timeline({ events }: { events: TimelineEvent[] }): ReactNode {
  const { t } = useText();
  return (
    <Section title={t('timeline.title')}>
      <Card gap={0} testID="timeline">
        {[...events].reverse().map((event, index) => (
          <TimelineEntry key={event.id} event={event} last={index === events.length - 1} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  note: { marginTop: 4, padding: 10, borderRadius: 8, backgroundColor: colors.page },
}));
