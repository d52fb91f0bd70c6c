import { employmentTypes, industries, qualifications, type Geo } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { optionsOf } from '@/components/form/Choices';
import {
  DateField,
  FormError,
  LanguagesField,
  OneOfField,
  SomeOfField,
  SwitchField,
  TextField,
} from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { useProfile } from '@/hooks/profile';
import { useResultCount } from '@/hooks/search';
import { useDebounced } from '@/hooks/useDebounced';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { filtersFromProfile, filtersSchema, noFilters, searchParams, type Filters } from '@/utils/filters';

const RADII_KM = [5, 10, 25, 50, 100, 200];

interface FilterDialogProps {
  /** Talent Search has only the filters on what it shows. */
  of: 'postings' | 'talent';
  filters: Filters;
  centre: Geo | undefined;
  q?: string;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterDialog({ of, filters, centre, q = '', onApply, onClose }: FilterDialogProps): ReactNode {
  const { t, words, format } = useText();
  const form = useSchemaForm(filtersSchema, filters);
  const profile = useProfile().data;
  const draft = filtersSchema.safeParse(useDebounced(useWatch({ control: form.control }), 120)).data;
  const count = useResultCount(searchParams(draft ?? filters, centre, q), {
    enabled: of === 'postings' && draft !== undefined,
  });
  const apply = form.submit((parsed) => {
    onApply(parsed);
    onClose();
  });
  const footer = (
    <>
      <FormError form={form} />
      <Row wrap>
        <Button kind="outline" label={t('filters.reset')} onPress={() => form.reset(noFilters)} />
        <Button
          grow
          label={count === undefined ? t('filters.apply') : t('filters.applyCount', { total: format.number(count) })}
          onPress={apply}
        />
      </Row>
    </>
  );
  return (
    <Dialog title={t('filters.title')} onClose={onClose} footer={footer}>
      {profile && (
        <Button
          small
          kind="outline"
          icon="person-outline"
          label={t('filters.useProfile')}
          onPress={() => form.reset({ ...form.getValues(), ...filtersFromProfile(profile) })}
        />
      )}
      <SomeOfField
        form={form}
        name="types"
        label={t('posting.type')}
        options={optionsOf(employmentTypes, words.type)}
      />
      <OneOfField
        form={form}
        name="radiusKm"
        label={t('filters.radius')}
        hint={centre ? undefined : t('filters.radiusNeedsPlace')}
        options={RADII_KM.map((km) => ({ value: km, label: format.distance(km) }))}
      />
      <OneOfField
        form={form}
        name="qualification"
        label={t(`filters.qualification_${of}`)}
        options={[{ value: null, label: t('common.any') }, ...optionsOf(qualifications, words.qualification)]}
      />
      <SomeOfField
        form={form}
        name="industries"
        label={t('company.industry')}
        options={optionsOf(industries, words.industry)}
      />
      <TextField form={form} name="minExperience" label={t(`filters.experience_${of}`)} inputMode="decimal" />
      <LanguagesField form={form} name="languages" label={t(`filters.languages_${of}`)} />
      {of === 'postings' && (
        <>
          <TextField form={form} name="minSalary" label={t('filters.minSalary')} inputMode="decimal" />
          <SwitchField form={form} name="includeUnknownSalary" label={t('filters.includeUnknown')} />
          <SwitchField form={form} name="remote" label={t('filters.remote')} />
          <DateField form={form} name="startFrom" label={t('filters.startFrom')} clearable />
        </>
      )}
    </Dialog>
  );
}
