import { errorText, isActive } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ApplyFlow } from '@/components/applications/ApplyFlow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import { usePosting } from '@/hooks/postings';
import { useDocuments, useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { useDrafts } from '@/stores/drafts';

export function ApplyScreen({ route }: ScreenProps<'Apply'>): ReactNode {
  const { t, locale } = useText();
  const source = usePosting(route.params.id);
  const profile = useProfile();
  const documents = useDocuments();
  const hasLetter = useDrafts(({ texts }) => route.params.id in texts);
  const posting = source.data;
  const mine = posting?.myApplication;

  const notice = (content: ReactNode): ReactNode => <Screen title={t('posting.apply')}>{content}</Screen>;
  if (!posting || !profile.data || !documents.data)
    return notice(<Loading of={[profile, documents].find(({ error }) => error) ?? source} />);
  if (mine && isActive(mine.status)) {
    return notice(
      <EmptyState icon="checkmark-circle" text={errorText('already_applied', locale)}>
        <Button label={t('apply.toApplication')} onPress={() => go.replace('Application', { id: mine.id })} />
      </EmptyState>
    );
  }
  // With a letter begun the steps stay open, so that it can be read and copied; sending says why it is refused.
  if (posting.status !== 'published' && !hasLetter) {
    return notice(
      <EmptyState icon="pause-circle-outline" text={errorText('posting_unavailable', locale)}>
        <Button label={t('posting.others')} onPress={() => go.replace('Company', { id: posting.companyId })} />
      </EmptyState>
    );
  }
  return <ApplyFlow posting={posting} profile={profile.data} documents={documents.data} />;
}
