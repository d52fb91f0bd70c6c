import type { Application } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { ConfirmedInterview, InterviewPlace } from '@/components/applications/InterviewFacts';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Row, Section } from '@/components/ui/Layout';
import { useApplicationAction } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { pendingInterview } from '@/utils/turn';
import { CandidatePreview } from './CandidatePreview';
import { InterviewDialog } from './InterviewDialog';

/** The recruiter's side of the interview stage: see the slots, reschedule, cancel. */
export function InterviewControls({ application }: { application: Application }): ReactNode {
  const { t, format } = useText();
  const cancel = useApplicationAction('cancelInterview');
  const [dialog, setDialog] = useState<'slots' | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const interview = pendingInterview(application);
  return (
    <Section title={t('interview.title')}>
      <Card>
        {interview?.state === 'confirmed' && <ConfirmedInterview interview={interview} />}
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
          <Button
            small
            grow
            kind={application.step === 'propose_slots' ? 'filled' : 'outline'}
            label={t(interview ? 'review.reschedule' : 'review.newSlots')}
            onPress={() => setDialog('slots')}
          />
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
      {dialog === 'slots' && <InterviewDialog application={application} onClose={close} />}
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
