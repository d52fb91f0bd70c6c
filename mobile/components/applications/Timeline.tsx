import type { EventKind, TimelineEvent } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { statusLooks, type Look } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { themedStyles, useTheme } from '@/hooks/useTheme';

const looks: Record<Exclude<EventKind, 'status'>, Look> = {
  seen: { tone: 'quiet', icon: 'eye-outline' },
  slots_proposed: { tone: 'violet', icon: 'calendar-outline' },
  slot_confirmed: { tone: 'success', icon: 'checkmark' },
  slots_declined: { tone: 'warning', icon: 'close' },
  slots_lapsed: { tone: 'warning', icon: 'time-outline' },
  interview_cancelled: { tone: 'warning', icon: 'close' },
  task_added: { tone: 'accent', icon: 'clipboard-outline' },
  task_done: { tone: 'success', icon: 'checkmark' },
  offer_accepted: { tone: 'success', icon: 'checkmark' },
  offer_overdue: { tone: 'warning', icon: 'time-outline' },
  reminder: { tone: 'warning', icon: 'notifications-outline' },
  posting_closed: { tone: 'quiet', icon: 'lock-closed-outline' },
  contact_changed: { tone: 'quiet', icon: 'person-outline' },
};

export type ShownEvent = Omit<TimelineEvent, 'id' | 'at'> & { at?: string };

export function TimelineEntry({ event, last = true }: { event: ShownEvent; last?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, format } = useText();
  const { kind, status = 'submitted', subject, note, slots, at } = event;
  const { tone, icon } = kind === 'status' ? statusLooks[status] : looks[kind];
  return (
    <Row gap={12} style={{ alignItems: 'stretch' }}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} size={16} color={tone} />
        </View>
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
  dot: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  note: { marginTop: 4, padding: 10, borderRadius: 8, backgroundColor: colors.page },
}));
