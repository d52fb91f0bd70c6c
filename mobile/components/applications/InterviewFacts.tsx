import type { Interview, Slot } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { modeIcons } from '@/constants/events';
import { useOpenFile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { joined } from '@/utils/describe';
import { daysSince } from '@/utils/format';
import { chosenSlot } from '@/utils/turn';
import { DayTile } from './DayTile';

export function InterviewPlace({ mode, location }: Pick<Interview, 'mode' | 'location'>): ReactNode {
  const { t, words } = useText();
  const link = /https?:\/\/\S*[^\s.,;)]/i.exec(location ?? '')?.[0];
  return (
    <Fact
      icon={modeIcons[mode]}
      label={location ? words.mode[mode] : t('interview.mode')}
      value={location || words.mode[mode]}
    >
      {link && (
        <IconButton icon="open-outline" label={t('interview.openLink')} onPress={() => void Linking.openURL(link)} />
      )}
    </Fact>
  );
}

export function ConfirmedBadge({ slot }: { slot: Slot }): ReactNode {
  const { t } = useText();
  const when = t('interview.inDays', { count: Math.max(0, -daysSince(slot.start)) });
  return <Badge tone="success" icon="checkmark" label={joined(t('interview.confirmed'), when)} />;
}

/** When and where a confirmed interview is, and its calendar file. */
export function ConfirmedInterview({ interview }: { interview: Interview }): ReactNode {
  const { t, format } = useText();
  const open = useOpenFile();
  const slot = chosenSlot(interview);
  if (!slot) {
    return (
      <>
        <Fact icon="calendar-outline" label={t('interview.when')} value={t('interview.arranged')} />
        <InterviewPlace {...interview} />
      </>
    );
  }
  return (
    <>
      <Row gap={12}>
        <DayTile at={slot.start} />
        <Column gap={4} grow style={{ alignItems: 'flex-start' }}>
          <Text variant="cardTitle">{format.slot(slot)}</Text>
          <ConfirmedBadge slot={slot} />
        </Column>
      </Row>
      <InterviewPlace {...interview} />
      <Button
        small
        kind="outline"
        icon="calendar-outline"
        label={t('interview.addToCalendar')}
        busy={open.isPending}
        onPress={() =>
          open.mutate({
            route: 'getInterviewCalendar',
            id: interview.id,
            name: `${t('interview.title')}.ics`,
            type: 'text/calendar',
          })
        }
      />
    </>
  );
}
