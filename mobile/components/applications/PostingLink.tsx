import type { Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function PostingLink({ application: { postingId, postingStatus } }: { application: Application }): ReactNode {
  const { t } = useText();
  return (
    <LinkRow
      icon="megaphone-outline"
      title={t('application.toPosting')}
      detail={postingStatus === 'published' ? undefined : t(`posting.status_${postingStatus}`)}
      onPress={() => go.to('Posting', { id: postingId })}
    />
  );
}
