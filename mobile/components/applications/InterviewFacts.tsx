import type { Interview } from '@nahstelle/contract';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { useOpenFile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { chosenSlot } from '@/utils/turn';

const modeIcons = { onsite: 'location-outline', video: 'videocam-outline', phone: 'call-outline' } as const;

export function InterviewPlace({ mode, location }: Pick<Interview, 'mode' | 'location'>): ReactNode {
  const { t, words } = useText();
  const link = /^https?:\/\/\S+$/i.exec(location ?? '')?.[0];
  return (
    <Fact
      icon={modeIcons[mode]}
      label={location ? words.mode[mode] : t('interview.mode')}
      value={location || words.mode[mode]}
    >
      {link && <IconButton icon="open-outline" label={t('interview.openLink')} onPress={() => void openURL(link)} />}
    </Fact>
  );
}

/** When and where a confirmed interview is, and its calendar file. */
export function ConfirmedInterview({ interview }: { interview: Interview }): ReactNode {
  const { t, format } = useText();
  const open = useOpenFile();
  const slot = chosenSlot(interview);
  return (
    <>
      <Fact icon="checkmark-circle" label={t('interview.confirmed')} value={slot && format.slot(slot)} />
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
