import type { Notice } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { ShortList } from '@/components/ui/ShortList';
import { useNotices } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { openNotice } from '@/navigation/go';
import { joined, whenText } from '@/utils/describe';

function NoticeRow({ item }: { item: Notice }): ReactNode {
  const texts = useText();
  return (
    <LinkRow
      icon={item.read ? 'notifications-outline' : 'notifications'}
      tone={item.read ? 'quiet' : 'accent'}
      title={item.title}
      detail={joined(item.body, whenText(item.createdAt, texts))}
      onPress={() => openNotice(item)}
    >
      {!item.read && <Badge tone="accent" label={texts.t('application.news')} />}
    </LinkRow>
  );
}

export function News(): ReactNode {
  const { t } = useText();
  const notices = useNotices();
  if (!notices.data?.length) return null;
  return (
    <Section title={t('home.news')}>
      <ShortList list={notices} Item={NoticeRow} />
    </Section>
  );
}
