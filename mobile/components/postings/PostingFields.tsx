import {
  employmentTypes,
  industries,
  qualifications,
  type Member,
  type PostingInput,
  type Site,
} from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { optionsOf } from '@/components/form/Choices';
import { DateField, LanguagesField, OneOfField, SwitchField, TextField } from '@/components/form/fields';
import { Card, Row, Section } from '@/components/ui/Layout';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { postingLabels, type PostingField, type PostingValues } from '@/utils/postingValues';
import { AddressFields } from './AddressFields';

interface PostingFieldsProps {
  form: Form<PostingValues, PostingInput>;
  members: Member[];
  sites: Site[];
}

/** What a posting must have comes first, so that a first one is done without scrolling past the rest. */
export function PostingFields({ form, members, sites }: PostingFieldsProps): ReactNode {
  const { t, words } = useText();
  const field = (name: PostingField): { form: typeof form; name: PostingField; label: string } => ({
    form,
    name,
    label: t(postingLabels[name]),
  });
  return (
    <>
      <Card gap={16}>
        <OneOfField {...field('type')} options={optionsOf(employmentTypes, words.type)} />
        <TextField {...field('title')} placeholder={t('editor.titleExample')} />
        <TextField {...field('description')} placeholder={t('editor.descriptionExample')} lines={5} />
        <AddressFields form={form} sites={sites} />
      </Card>
      <Section title={t('editor.terms')}>
        <Card gap={16}>
          <Row top wrap gap={12}>
            <TextField grow {...field('salaryMin')} hint={t('editor.salaryHint')} inputMode="decimal" />
            <TextField grow {...field('salaryMax')} inputMode="decimal" />
          </Row>
          <DateField {...field('startDate')} hint={t('editor.startHint')} clearable />
          <SwitchField {...field('remotePossible')} />
        </Card>
      </Section>
      <Section title={t('editor.requirements')}>
        <Card gap={16}>
          <OneOfField {...field('requiredQualification')} options={optionsOf(qualifications, words.qualification)} />
          <TextField {...field('minExperienceYears')} blankIsZero inputMode="decimal" />
          <LanguagesField {...field('languages')} firstLevel="B1" />
        </Card>
      </Section>
      <Section title={t('editor.assignment')}>
        <Card gap={16}>
          <OneOfField
            {...field('contactRecruiterId')}
            hint={t('editor.contactHint')}
            most={6}
            options={members.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
          />
          <OneOfField {...field('industry')} most={0} options={optionsOf(industries, words.industry)} />
        </Card>
      </Section>
    </>
  );
}
