import { postingMoves, type Posting, type PostingStatus } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { postingLooks } from '@/constants/statuses';
import { useDuplicatePosting, useMovePosting } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { ClosePostingDialog } from './ClosePostingDialog';
import { PublishingBlocked } from './PublishingBlocked';

/** What a recruiter can do with a posting of their own company. */
export function OwnerActions({ posting }: { posting: Posting }): ReactNode {
  const { t } = useText();
  const move = useMovePosting({ inForm: false });
  const duplicate = useDuplicatePosting();
  const [closing, setClosing] = useState(false);
  const { id, status } = posting;
  const can = (target: PostingStatus): boolean => postingMoves[status].includes(target);
  const moveTo = (target: PostingStatus) => (): void => move.mutate({ params: { id }, body: { status: target } });
  return (
    <Card>
      <Row wrap>
        <Badge {...postingLooks[status]} label={t(`posting.status_${status}`)} />
        <Text tone="quiet">{t(`editor.meaning_${status}`)}</Text>
      </Row>
      {can('published') && <PublishingBlocked />}
      <Row wrap>
        {can('published') && (
          <Button
            small
            icon="megaphone-outline"
            label={t('editor.publish')}
            busy={move.isPending}
            onPress={moveTo('published')}
          />
        )}
        {status !== 'draft' && (
          <Button
            small
            kind="outline"
            icon="file-tray-full-outline"
            label={t('nav.applications')}
            onPress={() => go.tab('Applications', { postingId: id })}
          />
        )}
        {status !== 'closed' && (
          <Button
            small
            kind="outline"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => go.to('EditPosting', { id })}
          />
        )}
        {can('paused') && (
          <Button
            small
            kind="outline"
            icon="pause-circle-outline"
            label={t('editor.pause')}
            busy={move.isPending}
            onPress={moveTo('paused')}
          />
        )}
        <Button
          small
          kind="outline"
          icon="copy-outline"
          label={t('editor.duplicate')}
          busy={duplicate.isPending}
          onPress={() =>
            duplicate.mutate({ params: { id } }, { onSuccess: (copy) => go.to('EditPosting', { id: copy.id }) })
          }
        />
        {can('closed') && (
          <Button
            small
            kind="outline"
            danger
            icon="lock-closed-outline"
            label={t('editor.close')}
            onPress={() => setClosing(true)}
          />
        )}
      </Row>
      {closing && <ClosePostingDialog posting={posting} onClose={() => setClosing(false)} />}
    </Card>
  );
}
