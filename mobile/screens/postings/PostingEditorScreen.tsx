import type { ReactNode } from 'react';
import { PostingForm } from '@/components/postings/PostingForm';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import { useOwnCompany, useSites, useTeam } from '@/hooks/companies';
import { usePosting } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

export function PostingEditorScreen({ route }: ScreenProps<'NewPosting' | 'EditPosting'>): ReactNode {
  const { t } = useText();
  const id = route.params?.id;
  const posting = usePosting(id);
  const company = useOwnCompany();
  const team = useTeam();
  const sites = useSites();
  const postingReady = !id || (posting.data && posting.isFetchedAfterMount);
  const foreign = posting.data && company.data && posting.data.companyId !== company.data.id;
  if (company.data && team.data && sites.data && postingReady && !foreign)
    return <PostingForm posting={posting.data} company={company.data} members={team.data.members} sites={sites.data} />;
  return (
    <Screen title={t(id ? 'editor.edit' : 'editor.new')} width="page">
      {foreign ? (
        <EmptyState icon="lock-closed-outline" text={t('editor.foreign')} />
      ) : (
        <Loading of={[posting, team, sites].find(({ error }) => error) ?? company} />
      )}
    </Screen>
  );
}
