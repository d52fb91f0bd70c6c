import type { Company, Member, PostingInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { useLocatedAddress } from '@/hooks/companies';
import { useText } from '@/hooks/useText';
import { PostingDetails, type ShownPosting } from './PostingDetails';

const unstated = {
  salaryMin: null,
  salaryMax: null,
  startDate: null,
  remotePossible: false,
  requiredQualification: 'none',
  minExperienceYears: 0,
  languages: [],
} satisfies Partial<ShownPosting>;

export function PostingPreview({
  input,
  company,
  members,
  onClose,
}: {
  input: PostingInput;
  company: Company;
  members: Member[];
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const located = useLocatedAddress(input.address).data;
  const contact = members.find(({ userId }) => userId === input.contactRecruiterId);
  const posting: ShownPosting = {
    ...unstated,
    ...input,
    company,
    responseDays: company.responseDays,
    contact: contact ? { name: contact.displayName, jobTitle: contact.jobTitle } : null,
    address: located?.address ?? input.address,
    geo: input.geo ?? located?.geo,
    precision: input.geo ? 'pinned' : located?.precision,
  };
  return (
    <Dialog title={t('editor.preview')} onClose={onClose}>
      <PostingDetails posting={posting} preview />
    </Dialog>
  );
}
