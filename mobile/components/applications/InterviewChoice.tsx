import type { Application, Interview } from '@nahstelle/contract';
import { isFuture } from 'date-fns/isFuture';
import { useState, type ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useApplicationAction } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { messageOf } from '@/services/errors';
import { arrangedInterview, pendingInterview } from '@/utils/turn';
import { ConfirmedInterview, InterviewPlace } from './InterviewFacts';

function SlotChoice({ interview }: { interview: Interview }): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const answer = useApplicationAction('answerInterview');
  const slots = interview.slots.filter(({ start }) => isFuture(start));
  const [start, setStart] = useState(slots.length === 1 ? slots[0]?.start : undefined);
  return (
    <>
      <InterviewPlace {...interview} />
      <Column gap={8} role="radiogroup" aria-label={t('interview.choose')}>
        {slots.map((slot) => {
          const chosen = slot.start === start;
          return (
            <Touchable
              key={slot.start}
              role="radio"
              aria-checked={chosen}
              onPress={() => setStart(slot.start)}
              style={[styles.slot, chosen && styles.chosen]}
            >
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={chosen ? 'accent' : 'quiet'}
              />
              <Text variant="lead" weight={chosen ? 'bold' : 'medium'}>
                {format.slot(slot)}
              </Text>
            </Touchable>
          );
        })}
      </Column>
      {answer.error && <Banner tone="danger" text={messageOf(answer.error)} />}
      <Button
        label={t('interview.accept')}
        disabled={!start}
        busy={answer.isPending}
        onPress={() => answer.mutate({ params: { id: interview.id }, body: { accept: true, start } })}
      />
    </>
  );
}

function Decline({ interview: { id, state } }: { interview: Interview }): ReactNode {
  const { t } = useText();
  const answer = useApplicationAction('answerInterview');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        label={t(state === 'confirmed' ? 'interview.cannotCome' : 'interview.noneFits')}
        onPress={() => setAsking(true)}
        style={{ marginVertical: -6 }}
      />
      {asking && (
        <NoteDialog
          title={t('interview.declineTitle')}
          explanation={t('interview.declineExplanation')}
          label={t('interview.declineNote')}
          action={t('interview.decline')}
          send={(note) => answer.mutateAsync({ params: { id }, body: { accept: false, note } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The candidate's side of an interview: choose a slot, or see what is agreed. */
export function InterviewChoice({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const pending = pendingInterview(application);
  const interview = pending ?? arrangedInterview(application);
  if (!interview) return null;
  const choosing = interview.state === 'proposed';
  return (
    <Section title={t(choosing ? 'interview.choose' : 'interview.title')}>
      <Card key={interview.id}>
        {choosing ? <SlotChoice interview={interview} /> : <ConfirmedInterview interview={interview} />}
        {pending && <Decline interview={pending} />}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.mark, backgroundColor: colors.accentTint },
}));
