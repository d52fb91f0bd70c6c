import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { InquiryCard } from '@/components/talent/InquiryCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useReadNotices } from '@/hooks/account';
import { useInquiries } from '@/hooks/talent';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';

export function InquiriesScreen(): ReactNode {
  const { t } = useText();
  const recruiter = useRole() === 'recruiter';
  const inquiries = useInquiries();
  const { mutate: readNotices } = useReadNotices();
  const seen = useIsFocused() && inquiries.data;
  useEffect(() => {
    if (seen) readNotices({ body: { inquiries: true } });
  }, [readNotices, seen]);
  const empty = (
    <EmptyState icon="mail-outline" text={t(recruiter ? 'talent.noneSent' : 'talent.noneReceived')}>
      <Button
        kind="outline"
        label={t(recruiter ? 'talent.title' : 'nav.profile')}
        onPress={() => go.tab(recruiter ? 'Talent' : 'Profile')}
      />
    </EmptyState>
  );
  return (
    <Screen title={t('talent.inquiries')} holdsList>
      <PagedList list={inquiries} Item={InquiryCard} empty={empty} />
    </Screen>
  );
}
