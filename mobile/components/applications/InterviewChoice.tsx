import type { Interview } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Card, Column, Section } from '@/components/ui/Layout';
import { useApplicationAction } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { showFailure } from '@/services/toast';
import { ConfirmedInterview, InterviewPlace } from './InterviewFacts';

/** The candidate's side of an interview: choose a slot, or see the confirmed one. */
export function InterviewChoice({ interview }: { interview: Interview }): ReactNode {
  const { t, format } = useText();
  const answer = useApplicationAction('answerInterview');
  const slots = interview.slots.filter(({ start }) => new Date(start) > new Date());
  const [start, setStart] = useState(slots.length === 1 ? slots[0]?.start : undefined);
  const [declining, setDeclining] = useState(false);
  const params = { id: interview.id };
  const confirmed = interview.state === 'confirmed';
  return (
    <Section title={t(confirmed ? 'interview.title' : 'interview.choose')}>
      <Card>
        {confirmed ? (
          <ConfirmedInterview interview={interview} />
        ) : (
          <>
            <InterviewPlace {...interview} />
            <Column gap={0} role="radiogroup" aria-label={t('interview.choose')}>
              {slots.map((slot) => (
                <Toggle
                  key={slot.start}
                  role="radio"
                  label={format.slot(slot)}
                  value={slot.start === start}
                  onChange={() => setStart(slot.start)}
                />
              ))}
            </Column>
            <Button
              label={t('interview.accept')}
              disabled={!start}
              busy={answer.isPending}
              onPress={() => answer.mutate({ params, body: { accept: true, start } }, { onError: showFailure })}
            />
          </>
        )}
        <Button
          kind="plain"
          label={t(confirmed ? 'interview.cannotCome' : 'interview.noneFits')}
          onPress={() => setDeclining(true)}
        />
      </Card>
      {declining && (
        <NoteDialog
          title={t('interview.declineTitle')}
          explanation={t('interview.declineExplanation')}
          label={t('interview.declineNote')}
          action={t('interview.decline')}
          send={(note) => answer.mutateAsync({ params, body: { accept: false, note } })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Section>
  );
}
