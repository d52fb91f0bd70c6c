import { date, fault, orBlank, taskInput } from '@nahstelle/contract';
import { endOfDay } from 'date-fns/endOfDay';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DueDate } from '@/components/applications/DueDate';
import { DateField, SwitchField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Button } from '@/components/ui/Button';
import { Meta } from '@/components/ui/Fact';
import { useApplicationAction } from '@/hooks/applications';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { CandidatePreview } from './CandidatePreview';

const dueDay = orBlank(
  date.transform((day) => endOfDay(parseISO(day)).toISOString()).refine(isFuture, fault('in_the_past'))
);
const taskForm = taskInput.extend({ dueAt: dueDay });

function TaskDialog({ applicationId, onClose }: { applicationId: string; onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(taskForm, { title: '', dueAt: '', needsDocument: false });
  const { title, dueAt, needsDocument } = useWatch({ control: form.control });
  const add = useApplicationAction('addTask');
  return (
    <FormDialog
      title={t('review.addTask')}
      action={t('review.sendTask')}
      form={form}
      send={(body) => add.mutateAsync({ params: { id: applicationId }, body })}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('review.taskTitle')} placeholder={t('review.taskExample')} />
      <DateField clearable form={form} name="dueAt" label={t('review.taskDue')} />
      <SwitchField form={form} name="needsDocument" label={t('review.taskNeedsDocument')} />
      <CandidatePreview event={{ kind: 'task_added', subject: title || '…' }}>
        <DueDate dueAt={dueDay.safeParse(dueAt).data ?? null} />
        {needsDocument && <Meta icon="attach" text={t('task.withDocument')} />}
      </CandidatePreview>
    </FormDialog>
  );
}

export function GiveTask({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        grow
        kind="outline"
        icon="clipboard-outline"
        label={t('review.addTask')}
        onPress={() => setAsking(true)}
      />
      {asking && <TaskDialog applicationId={applicationId} onClose={() => setAsking(false)} />}
    </>
  );
}
