import { postingInput, type Company, type Member, type PostingInput } from '@nahstelle/contract';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { Column } from '@/components/ui/Layout';
import { useLocatedAddress } from '@/hooks/companies';
import { useDebounced } from '@/hooks/useDebounced';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import type { PostingValues } from '@/utils/postingValues';
import { TYPING_PAUSE_MS } from './AddressFields';
import { ContactPerson, PostingText, Workplace, type ShownPosting } from './PostingDetails';

interface PostingPreviewProps {
  form: Form<PostingValues, PostingInput>;
  company: Company;
  members: Member[];
}

/** The form's values as candidates will see them. What cannot be read yet counts as not stated. */
export function PostingPreview({ form, company, members }: PostingPreviewProps): ReactNode {
  const { t } = useText();
  const values = useDeferredValue(useWatch({ control: form.control })) as PostingValues;
  const located = useLocatedAddress(useDebounced(values.address.trim(), TYPING_PAUSE_MS)).data;
  const contact = members.find(({ userId }) => userId === values.contactRecruiterId);
  const { salaryMin: pay, startDate: day, minExperienceYears: years } = postingInput.shape;
  const posting: ShownPosting = {
    remotePossible: false,
    requiredQualification: 'none',
    languages: [],
    ...values,
    description: values.description.trim(),
    salaryMin: pay.safeParse(values.salaryMin).data ?? null,
    salaryMax: pay.safeParse(values.salaryMax).data ?? null,
    startDate: day.safeParse(values.startDate).data ?? null,
    minExperienceYears: years.safeParse(values.minExperienceYears).data ?? 0,
    responseDays: company.responseDays,
    contact: contact ? { name: contact.displayName, jobTitle: contact.jobTitle } : null,
    place: '',
    ...located,
    ...(values.geo && { geo: values.geo, precision: 'pinned' }),
  };
  return (
    <Column gap={24}>
      <CompanyHeading company={company} title={values.title.trim() || t('editor.untitled')} linked={false} />
      <PostingText posting={posting} />
      <Workplace posting={posting} />
      <ContactPerson posting={posting} />
    </Column>
  );
}
