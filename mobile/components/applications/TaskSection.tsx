import { isOpen, taskChange, type Application, type DocumentRecord, type Task } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DocumentChoice } from '@/components/documents/DocumentChoice';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { FormDialog } from '@/components/form/FormDialog';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Meta } from '@/components/ui/Fact';
import { Card, Column, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApplicationAction } from '@/hooks/applications';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { showFailure } from '@/services/toast';
import { useRole } from '@/stores/session';
import { DueDate } from './DueDate';

function HandInDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(taskChange.required(), { done: true, documentId: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'documentId' });
  const complete = useApplicationAction('completeTask');
  return (
    <FormDialog
      title={task.title}
      action={t('task.handIn')}
      form={form}
      send={(body) => complete.mutateAsync({ params: { id: task.id }, body })}
      onClose={onClose}
    >
      <Text tone={fieldState.error ? 'danger' : 'text'}>{t('task.chooseDocument')}</Text>
      <DocumentChoice single chosenIds={[field.value]} onChange={([id]) => field.onChange(id ?? '')} />
    </FormDialog>
  );
}

function TaskCard({ task, document }: { task: Task; document?: DocumentRecord }): ReactNode {
  const { t } = useText();
  const complete = useApplicationAction('completeTask');
  const [handingIn, setHandingIn] = useState(false);
  const mine = useRole() === 'candidate';
  const finish = (): void =>
    task.needsDocument
      ? setHandingIn(true)
      : complete.mutate({ params: { id: task.id }, body: { done: true } }, { onError: showFailure });
  return (
    <Card gap={8}>
      <Row top spread>
        <Column gap={2} grow>
          <Text weight="bold">{task.title}</Text>
          {!task.done && <DueDate dueAt={task.dueAt} />}
          {!task.done && task.needsDocument && <Meta icon="attach" text={t('task.withDocument')} />}
        </Column>
        {task.done && <Badge tone="success" icon="checkmark" label={t('task.done')} />}
      </Row>
      {document && <DocumentRow document={document} />}
      {mine && !task.done && (
        <Button
          small
          label={t(task.needsDocument ? 'task.attach' : 'task.markDone')}
          busy={complete.isPending}
          onPress={finish}
        />
      )}
      {handingIn && <HandInDialog task={task} onClose={() => setHandingIn(false)} />}
    </Card>
  );
}

/** The recruiter's tasks. System tasks are not repeated here: the interview or offer on the same page is their action. */
export function TaskSection({ application: { tasks, status, documents } }: { application: Application }): ReactNode {
  const { t } = useText();
  const shown = tasks.filter(({ source }) => source === 'recruiter');
  if (!isOpen(status) || !shown.length) return null;
  return (
    <Section title={t('task.title')}>
      {shown.map((task) => (
        <TaskCard key={task.id} task={task} document={documents.find(({ id }) => id === task.documentId)} />
      ))}
    </Section>
  );
}
