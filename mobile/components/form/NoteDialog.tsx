import { noteInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { TextField } from './fields';
import { FormDialog } from './FormDialog';

interface NoteDialogProps {
  title: string;
  explanation?: string;
  label: string;
  action: string;
  danger?: boolean;
  initialNote?: string;
  send: (note: string | undefined) => Promise<unknown>;
  onClose: () => void;
  /** Shown below the field, for the note as it is typed. */
  preview?: (note: string) => ReactNode;
}

/** Asks before an action that may carry a few words to the other side. */
export function NoteDialog({
  explanation,
  label,
  initialNote = '',
  send,
  preview,
  ...dialog
}: NoteDialogProps): ReactNode {
  const form = useSchemaForm(noteInput, { note: initialNote });
  const note = useWatch({ control: form.control, name: 'note' }) ?? '';
  return (
    <FormDialog {...dialog} form={form} send={(parsed) => send(parsed.note || undefined)}>
      {explanation ? <Text variant="lead">{explanation}</Text> : null}
      <TextField form={form} name="note" label={label} lines={initialNote ? 7 : 3} />
      {preview?.(note.trim())}
    </FormDialog>
  );
}
