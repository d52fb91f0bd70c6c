import { companyInput, industries, type Company, type Sent } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { optionsOf } from '@/components/form/Choices';
import { OneOfField, TextField, type InForm } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { useChangeCompany } from '@/hooks/companies';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

export function CompanyFields<Parsed>({ form }: InForm<Sent<'createCompany', 'body'>, Parsed>): ReactNode {
  const { t, words } = useText();
  return (
    <>
      <TextField form={form} name="name" label={t('company.name')} autoComplete="organization" />
      <OneOfField
        form={form}
        name="industry"
        label={t('company.industry')}
        options={optionsOf(industries, words.industry)}
      />
      <TextField form={form} name="description" label={t('company.description')} lines={3} />
      <TextField
        form={form}
        name="website"
        label={t('company.websiteOptional')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

export function EditCompanyDialog({ company, onClose }: { company: Company; onClose: () => void }): ReactNode {
  const { t } = useText();
  const { id, name, industry, description, website } = company;
  const form = useSchemaForm(companyInput, { name, industry, description, website });
  const change = useChangeCompany();
  return (
    <FormDialog
      title={t('company.edit')}
      action={t('common.save')}
      form={form}
      send={(body) => change.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <CompanyFields form={form} />
    </FormDialog>
  );
}
