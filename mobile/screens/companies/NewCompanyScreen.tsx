import { companyInput, type Industry } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { CompanyFields } from '@/components/companies/CompanyFields';
import { FormError, TextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useCreateCompany } from '@/hooks/companies';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

export function NewCompanyScreen(): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(companyInput, {
    name: '',
    industry: '' as Industry,
    description: '',
    website: '',
    jobTitle: '',
  });
  const create = useCreateCompany();
  useLeaveGuard(form.formState.isDirty && !create.isSuccess);
  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={t('company.create')}
        busy={form.formState.isSubmitting || create.isSuccess}
        onPress={form.submit((body) => create.mutateAsync({ body }))}
      />
    </>
  );
  return (
    <Screen title={t('company.yours')} footer={footer}>
      <Column gap={16}>
        <Banner icon="mail-outline" text={t('company.orInvitation')} />
        <CompanyFields form={form} />
        <TextField form={form} name="jobTitle" label={t('company.yourJobTitle')} hint={t('company.jobTitleHint')} />
      </Column>
    </Screen>
  );
}
