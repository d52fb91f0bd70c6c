import { privateNoteInput, type PrivateNote } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { FormError, TextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Section } from '@/components/ui/Layout';
import { useApplicationAction } from '@/hooks/applications';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { joined } from '@/utils/describe';

export function PrivateNotes({ applicationId, notes }: { applicationId: string; notes: PrivateNote[] }): ReactNode {
  const { t, format } = useText();
  const form = useSchemaForm(privateNoteInput, { text: '' });
  const add = useApplicationAction('addPrivateNote');
  useLeaveGuard(form.formState.isDirty);
  const save = form.submit(async (body) => {
    await add.mutateAsync({ params: { id: applicationId }, body });
    form.reset();
  });
  return (
    <Section title={t('review.notes')}>
      <Card>
        {notes.map(({ id, author, at, text }) => (
          <Fact key={id} icon="lock-closed-outline" label={joined(author, format.dateTime(at))} value={text} />
        ))}
        <TextField form={form} name="text" label={t('review.newNote')} hint={t('review.notesHint')} lines={2} />
        <FormError form={form} />
        <Button small kind="outline" label={t('review.saveNote')} busy={form.formState.isSubmitting} onPress={save} />
      </Card>
    </Section>
  );
}
