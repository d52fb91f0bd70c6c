import { useState, type ReactNode } from 'react';
import { ReportDialog } from '@/components/chat/ReportDialog';
import { CandidateActions } from '@/components/postings/CandidateActions';
import { OwnerActions } from '@/components/postings/OwnerActions';
import { PostingDetails } from '@/components/postings/PostingDetails';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { usable, WhenLoaded } from '@/components/ui/States';
import { useAccount } from '@/hooks/account';
import { usePosting, useSharePosting } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { useRole } from '@/stores/session';

export function PostingScreen({ route }: ScreenProps<'Posting'>): ReactNode {
  const { t } = useText();
  const source = usePosting(route.params.id);
  const loaded = usable(source);
  const role = useRole();
  const ownCompanyId = useAccount().data?.recruiter?.companyId;
  const share = useSharePosting();
  const [reporting, setReporting] = useState(false);
  return (
    <Screen
      title={t('posting.title')}
      width="page"
      onRefresh={source.refetch}
      actions={
        loaded?.status === 'published' && (
          <IconButton icon="share-social-outline" label={t('posting.share')} onPress={() => share.mutate(loaded)} />
        )
      }
      footer={loaded && role !== 'recruiter' && <CandidateActions posting={loaded} />}
    >
      <WhenLoaded source={source}>
        {(posting) => (
          <>
            {posting.companyId === ownCompanyId ? (
              <OwnerActions posting={posting} />
            ) : (
              posting.status !== 'published' && (
                <Banner
                  tone="warning"
                  text={t(posting.status === 'paused' ? 'posting.isPaused' : 'posting.isClosed')}
                />
              )
            )}
            <PostingDetails posting={posting} />
            {role === 'candidate' && (
              <Button kind="plain" icon="flag-outline" label={t('posting.report')} onPress={() => setReporting(true)} />
            )}
            {reporting && <ReportDialog about={{ postingId: posting.id }} onClose={() => setReporting(false)} />}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
