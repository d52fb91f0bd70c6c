import type { Posting } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { ReportDialog } from '@/components/chat/ReportDialog';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { CandidateActions } from '@/components/postings/CandidateActions';
import { OwnerActions, OwnerStatus } from '@/components/postings/OwnerActions';
import { ContactPerson, PostingText, Workplace } from '@/components/postings/PostingDetails';
import { PostingFacts } from '@/components/postings/PostingFacts';
import { Alternatives, Unavailable } from '@/components/postings/Unavailable';
import { Button, IconButton } from '@/components/ui/Button';
import { Row, TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading, StaleNotice, usable } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useListedPosting, usePosting, useSharePosting } from '@/hooks/postings';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { hasCode } from '@/services/errors';
import { useRole } from '@/stores/session';

function SmallPrint({ posting: { id, publishedAt } }: { posting: Posting }): ReactNode {
  const { t, format } = useText();
  const [reporting, setReporting] = useState(false);
  return (
    <Row wrap spread>
      {publishedAt && (
        <Text variant="meta" tone="quiet">
          {t('posting.publishedOn', { date: format.date(publishedAt) })}
        </Text>
      )}
      {useRole() === 'candidate' && (
        <Button kind="plain" icon="flag-outline" label={t('posting.report')} onPress={() => setReporting(true)} />
      )}
      {reporting && <ReportDialog about={{ postingId: id }} onClose={() => setReporting(false)} />}
    </Row>
  );
}

export function PostingScreen({ route }: ScreenProps<'Posting'>): ReactNode {
  const { t } = useText();
  const source = usePosting(route.params.id);
  const posting = usable(source);
  const listed = useListedPosting('id', route.params.id);
  const summary = usable({ ...source, data: source.data ?? listed });
  const role = useRole();
  const ownCompanyId = useAccount().data?.recruiter?.companyId;
  const own = posting?.companyId === ownCompanyId ? posting : undefined;
  const gone = summary && summary.status !== 'published' && summary.companyId !== ownCompanyId;
  const share = useSharePosting();
  // The requirements need it: load it beside the posting, not after.
  useProfile();

  return (
    <Screen
      title={t('posting.title')}
      width="page"
      onRefresh={source.refetch}
      actions={
        summary?.status === 'published' && (
          <IconButton icon="share-social-outline" label={t('posting.share')} onPress={() => share.mutate(summary)} />
        )
      }
      footer={
        role === 'recruiter' ? own && <OwnerActions posting={own} /> : summary && <CandidateActions posting={summary} />
      }
    >
      {posting && <StaleNotice of={source} />}
      {summary && <CompanyHeading company={summary.company} title={summary.title} />}
      {own && <OwnerStatus posting={own} />}
      {gone && <Unavailable posting={summary} />}
      {summary ? (
        <TwoColumns
          main={
            <>
              {posting ? <PostingText posting={posting} /> : <PostingFacts posting={summary} />}
              {!posting && <Loading of={source} cards={2} />}
            </>
          }
          side={
            posting && (
              <>
                {gone && <Alternatives posting={posting} />}
                <Workplace posting={posting} />
                <ContactPerson posting={posting} />
                <SmallPrint posting={posting} />
              </>
            )
          }
        />
      ) : hasCode(source.error, 'not_found') ? (
        <EmptyState icon="search" text={t('posting.notFound')}>
          <Button label={t('auth.lookAround')} onPress={() => go.tab('Map')} />
        </EmptyState>
      ) : (
        <Loading of={source} />
      )}
    </Screen>
  );
}
