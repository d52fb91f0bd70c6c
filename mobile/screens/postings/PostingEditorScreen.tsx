import type { ReactNode } from 'react';
import { PostingForm } from '@/components/postings/PostingForm';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { useOwnCompany, useTeam } from '@/hooks/companies';
import { usePosting } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

export function PostingEditorScreen({ route }: ScreenProps<'NewPosting' | 'EditPosting'>): ReactNode {
  const { t } = useText();
  const id = route.params?.id;
  const posting = usePosting(id);
  const company = useOwnCompany();
  const team = useTeam();
  const postingReady = !id || (posting.data && posting.isFetchedAfterMount);
  if (company.data && team.data && postingReady)
    return <PostingForm posting={posting.data} company={company.data} members={team.data.members} />;
  return (
    <Screen title={t(id ? 'editor.edit' : 'editor.new')}>
      <Loading of={[posting, team].find(({ error }) => error) ?? company} />
    </Screen>
  );
}
