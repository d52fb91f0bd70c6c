import {
  employmentTypes,
  industries,
  qualifications,
  type Member,
  type PostingInput,
  type Sent,
} from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { optionsOf } from '@/components/form/Choices';
import { DateField, LanguagesField, OneOfField, SwitchField, TextField } from '@/components/form/fields';
import { Column, Row, Section } from '@/components/ui/Layout';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { AddressFields } from './AddressFields';

export type PostingValues = Sent<'createPosting', 'body'>;

/** What a posting must have comes first, so that a first one is done without scrolling past the rest. */
export function PostingFields({
  form,
  members,
}: {
  form: Form<PostingValues, PostingInput>;
  members: Member[];
}): ReactNode {
  const { t, words } = useText();
  const address = useController({ control: form.control, name: 'address' });
  const pin = useController({ control: form.control, name: 'geo' });
  return (
    <>
      <Column gap={16}>
        <TextField form={form} name="title" label={t('editor.title')} placeholder={t('editor.titleExample')} />
        <OneOfField
          form={form}
          name="type"
          label={t('posting.type')}
          options={optionsOf(employmentTypes, words.type)}
        />
        <TextField
          form={form}
          name="description"
          label={t('posting.description')}
          placeholder={t('editor.descriptionExample')}
          lines={5}
        />
        <AddressFields
          address={address.field.value}
          pin={pin.field.value}
          error={(address.fieldState.error ?? pin.fieldState.error)?.message}
          onChange={(text, geo) => {
            address.field.onChange(text);
            form.setValue('geo', geo, { shouldDirty: true });
          }}
        />
      </Column>
      <Section title={t('editor.terms')}>
        <Row top wrap gap={12}>
          <TextField
            grow
            form={form}
            name="salaryMin"
            label={t('editor.salaryMin')}
            hint={t('editor.salaryHint')}
            inputMode="decimal"
          />
          <TextField grow form={form} name="salaryMax" label={t('editor.salaryMax')} inputMode="decimal" />
        </Row>
        <DateField form={form} name="startDate" label={t('posting.start')} clearable />
        <SwitchField form={form} name="remotePossible" label={t('filters.remote')} />
      </Section>
      <Section title={t('editor.requirements')}>
        <OneOfField
          form={form}
          name="requiredQualification"
          label={t('filters.qualification_talent')}
          options={optionsOf(qualifications, words.qualification)}
        />
        <TextField form={form} name="minExperienceYears" label={t('filters.experience_talent')} inputMode="decimal" />
        <LanguagesField form={form} name="languages" label={t('profile.languages')} firstLevel="B1" />
      </Section>
      <Section title={t('editor.assignment')}>
        <OneOfField
          form={form}
          name="contactRecruiterId"
          label={t('posting.contact')}
          hint={t('editor.contactHint')}
          options={members.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
        />
        <OneOfField
          form={form}
          name="industry"
          label={t('company.industry')}
          options={optionsOf(industries, words.industry)}
        />
      </Section>
    </>
  );
}
