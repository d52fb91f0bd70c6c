import type { ReactNode } from 'react';
import { ConfirmEmailBanner } from '@/components/auth/ConfirmEmailBanner';
import { Column } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { useAccount, useBadges } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';

/** New inquiries, unread messages and an address still to confirm. Nothing when there is none of them. */
export function Unread(): ReactNode {
  const { t } = useText();
  const { inquiries = 0, messages = 0 } = useBadges() ?? {};
  const unconfirmed = useAccount().data?.user.emailConfirmed === false;
  const recruiter = useRole() === 'recruiter';
  if (!inquiries && !messages && !unconfirmed) return null;
  return (
    <Column gap={8}>
      {inquiries > 0 && (
        <LinkRow
          icon="mail-unread-outline"
          title={t(recruiter ? 'home.answers' : 'home.inquiries', { count: inquiries })}
          onPress={() => go.to('Inquiries')}
        />
      )}
      {messages > 0 && (
        <LinkRow
          icon="chatbubbles-outline"
          title={t('home.messages', { count: messages })}
          onPress={() => go.tab('Chats')}
        />
      )}
      <ConfirmEmailBanner />
    </Column>
  );
}
