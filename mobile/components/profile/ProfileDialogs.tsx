import {
  employmentTypes,
  industries,
  profileInput,
  qualifications,
  type Profile,
  type Received,
  type Sent,
} from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { optionsOf } from '@/components/form/Choices';
import { LanguagesField, OneOfField, SomeOfField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/hooks/account';
import { useChangeProfile } from '@/hooks/profile';
import { useSchemaForm, type Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

export interface ProfileDialogProps {
  profile: Profile;
  onClose: () => void;
}

type Values = Sent<'changeProfile', 'body'>;

interface PartDialogProps {
  title: string;
  values: Values;
  onClose: () => void;
  children: (form: Form<Values, Received<'changeProfile', 'body'>>) => ReactNode;
}

/** Edits the fields named in `values`, and sends no others. */
function PartDialog({ title, values, onClose, children }: PartDialogProps): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(profileInput, values);
  const change = useChangeProfile();
  return (
    <FormDialog
      title={title}
      action={t('common.save')}
      form={form}
      send={(body) => change.mutateAsync({ body })}
      onClose={onClose}
    >
      {children(form)}
    </FormDialog>
  );
}

export function PersonalDialog({ profile, onClose }: ProfileDialogProps): ReactNode {
  const { t } = useText();
  const names = useAccount().data?.user.displayName.split(/\s+/) ?? [];
  const guessedLast = names.length > 1 ? names.pop() : '';
  const values = {
    firstName: profile.firstName || names.join(' '),
    lastName: profile.lastName || guessedLast,
    postcode: profile.postcode,
    birthYear: profile.birthYear,
  };
  return (
    <PartDialog title={t('profile.personal')} values={values} onClose={onClose}>
      {(form) => (
        <>
          <TextField form={form} name="firstName" label={t('profile.firstName')} autoComplete="given-name" />
          <TextField form={form} name="lastName" label={t('profile.lastName')} autoComplete="family-name" />
          <Row top wrap gap={12}>
            <TextField
              grow
              form={form}
              name="postcode"
              label={t('profile.postcode')}
              inputMode="numeric"
              autoComplete="postal-code"
            />
            <TextField
              grow
              form={form}
              name="birthYear"
              label={t('profile.birthYear')}
              hint={t('profile.birthYearHint')}
              inputMode="numeric"
            />
          </Row>
        </>
      )}
    </PartDialog>
  );
}

export function SkillsDialog({
  profile: { qualification, experienceYears, languages },
  onClose,
}: ProfileDialogProps): ReactNode {
  const { t, words } = useText();
  return (
    <PartDialog title={t('profile.skills')} values={{ qualification, experienceYears, languages }} onClose={onClose}>
      {(form) => (
        <>
          <OneOfField
            form={form}
            name="qualification"
            label={t('profile.qualification')}
            hint={t('profile.qualificationHint')}
            options={optionsOf(qualifications, words.qualification)}
          />
          <TextField
            form={form}
            name="experienceYears"
            label={t('filters.experience_postings')}
            blankIsZero
            inputMode="decimal"
          />
          <LanguagesField
            form={form}
            name="languages"
            label={t('profile.languages')}
            hint={t('profile.levelsHint')}
            firstLevel="B1"
          />
        </>
      )}
    </PartDialog>
  );
}

export function WishesDialog({ profile: { desiredTypes, desiredIndustries }, onClose }: ProfileDialogProps): ReactNode {
  const { t, words } = useText();
  return (
    <PartDialog title={t('profile.wishes')} values={{ desiredTypes, desiredIndustries }} onClose={onClose}>
      {(form) => (
        <>
          <SomeOfField
            form={form}
            name="desiredTypes"
            label={t('profile.desiredTypes')}
            options={optionsOf(employmentTypes, words.type)}
          />
          <SomeOfField
            form={form}
            name="desiredIndustries"
            label={t('profile.desiredIndustries')}
            options={optionsOf(industries, words.industry)}
          />
        </>
      )}
    </PartDialog>
  );
}
