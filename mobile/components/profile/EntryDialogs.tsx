import { educationInput, experienceInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type InForm } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Row } from '@/components/ui/Layout';
import { useChangeProfile } from '@/hooks/profile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import type { Formats } from '@/utils/format';
import type { ProfileDialogProps } from './ProfileDialogs';

/** Without an `index`, the entry is new. */
export type EntryDialogProps = ProfileDialogProps & { index?: number };

function withEntry<T extends { from: string }>(entries: T[], index: number | undefined, entry: T): T[] {
  return [entry, ...entries.filter((_, at) => at !== index)].sort((a, b) => b.from.localeCompare(a.from));
}

function typedPeriod(
  entry: { from: string; to: string | null } | undefined,
  format: Formats
): { from: string; to: string } {
  return { from: entry ? format.month(entry.from) : '', to: entry?.to ? format.month(entry.to) : '' };
}

function PeriodFields<V extends FieldValues, P>({ form }: InForm<V, P>): ReactNode {
  const { t } = useText();
  const entry = {
    grow: true,
    form,
    placeholder: t('profile.monthExample'),
    keyboardType: 'numbers-and-punctuation',
  } as const;
  return (
    <Row top wrap gap={12}>
      <TextField {...entry} name={'from' as Path<V>} label={t('profile.from')} />
      <TextField {...entry} name={'to' as Path<V>} label={t('profile.to')} hint={t('profile.toHint')} />
    </Row>
  );
}

export function EducationDialog({ profile, index, onClose }: EntryDialogProps): ReactNode {
  const { t, format } = useText();
  const entry = profile.education[index ?? -1];
  const form = useSchemaForm(educationInput, { school: '', degree: '', ...entry, ...typedPeriod(entry, format) });
  const change = useChangeProfile();
  return (
    <FormDialog
      title={t('profile.education')}
      action={t('common.save')}
      form={form}
      send={(next) => change.mutateAsync({ body: { education: withEntry(profile.education, index, next) } })}
      onClose={onClose}
    >
      <TextField form={form} name="school" label={t('profile.school')} />
      <TextField form={form} name="degree" label={t('profile.degree')} hint={t('profile.degreeHint')} />
      <PeriodFields form={form} />
    </FormDialog>
  );
}

export function ExperienceDialog({ profile, index, onClose }: EntryDialogProps): ReactNode {
  const { t, format } = useText();
  const entry = profile.experience[index ?? -1];
  const form = useSchemaForm(experienceInput, {
    employer: '',
    title: '',
    text: '',
    ...entry,
    ...typedPeriod(entry, format),
  });
  const change = useChangeProfile();
  return (
    <FormDialog
      title={t('profile.jobs')}
      action={t('common.save')}
      form={form}
      send={(next) => change.mutateAsync({ body: { experience: withEntry(profile.experience, index, next) } })}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('profile.jobTitle')} />
      <TextField form={form} name="employer" label={t('profile.employer')} />
      <PeriodFields form={form} />
      <TextField form={form} name="text" label={t('profile.jobText')} lines={3} />
    </FormDialog>
  );
}
