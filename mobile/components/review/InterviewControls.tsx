import type { Application, EventKind } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { ConfirmedInterview, InterviewPlace } from '@/components/applications/InterviewFacts';
import { TimelineEntry } from '@/components/applications/Timeline';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Row, Section } from '@/components/ui/Layout';
import { useApplicationAction } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { arrangedInterview, pendingInterview } from '@/utils/turn';
import { CandidatePreview } from './CandidatePreview';
import { InterviewDialog } from './InterviewDialog';

const outcomes: EventKind[] = ['slot_confirmed', 'slots_declined', 'slots_lapsed', 'interview_cancelled'];

/** The recruiter's side of the interview stage: see the slots, reschedule, cancel. */
export function InterviewControls({ application }: { application: Application }): ReactNode {
  const { t, format } = useText();
  const cancel = useApplicationAction('cancelInterview');
  const propose = useApplicationAction('proposeInterview');
  const [dialog, setDialog] = useState<'slots' | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const { id, status, step, timeline } = application;
  const interview = pendingInterview(application);
  const agreed = interview?.state === 'confirmed' ? interview : arrangedInterview(application);
  // With nothing ahead, the last word on it: why the slots fell through, or when it was held.
  const lastWord = !interview && !agreed && timeline.filter(({ kind }) => outcomes.includes(kind)).at(-1);
  if (status !== 'interview' && !interview) return null;
  return (
    <Section title={t('interview.title')}>
      <Card>
        {agreed && <ConfirmedInterview interview={agreed} />}
        {!application.interviews.length && (
          <Fact icon="calendar-outline" label={t('interview.when')} value={t('interview.arranged')} />
        )}
        {lastWord && <TimelineEntry event={lastWord} />}
        {interview?.state === 'proposed' && (
          <>
            <Fact
              icon="calendar-outline"
              label={t('interview.slotsOffered', { count: interview.slots.length })}
              value={interview.slots.map(format.slot).join('\n')}
            />
            <InterviewPlace {...interview} />
          </>
        )}
        <Row wrap>
          {status === 'interview' && (
            <Button
              small
              grow
              kind={step === 'propose_slots' ? 'filled' : 'outline'}
              label={t(interview ? 'review.reschedule' : 'review.newSlots')}
              onPress={() => setDialog('slots')}
            />
          )}
          {interview && (
            <Button
              small
              grow
              kind="outline"
              danger
              label={t('review.cancelInterview')}
              onPress={() => setDialog('cancel')}
            />
          )}
        </Row>
      </Card>
      {dialog === 'slots' && (
        <InterviewDialog
          title={t('review.newSlots')}
          action={t('review.sendSlots')}
          application={application}
          send={(proposal) =>
            propose.mutateAsync({ params: { id }, body: { ...proposal.interview, note: proposal.note } })
          }
          onClose={close}
        />
      )}
      {dialog === 'cancel' && interview && (
        <NoteDialog
          title={t('review.cancelInterview')}
          explanation={t('review.cancelExplanation')}
          label={t('application.optionalNote')}
          action={t('review.cancelInterview')}
          danger
          preview={(note) => <CandidatePreview event={{ kind: 'interview_cancelled', note }} />}
          send={(note) => cancel.mutateAsync({ params: { id: interview.id }, body: { note } })}
          onClose={close}
        />
      )}
    </Section>
  );
}
