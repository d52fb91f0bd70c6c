import { postingMoves, type Posting, type PostingStatus } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { postingLooks } from '@/constants/statuses';
import { useDuplicatePosting, useMovePosting } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { ClosePostingDialog } from './ClosePostingDialog';
import { PublishingBlocked } from './PublishingBlocked';

/** What can be done with a posting short of editing and closing it, the likeliest first. */
function useNextSteps({ id, status, publishedAt }: Posting): ButtonProps[] {
  const { t } = useText();
  const move = useMovePosting({ inForm: false });
  const duplicate = useDuplicatePosting();
  const moveTo = (target: PostingStatus, label: string): ButtonProps | false =>
    postingMoves[status].includes(target) && {
      label,
      busy: move.isPending,
      onPress: () => move.mutate({ params: { id }, body: { status: target } }),
    };
  const steps: (ButtonProps | false)[] = [
    moveTo('published', t('editor.publish')),
    publishedAt !== null && { label: t('nav.applications'), onPress: () => go.tab('Applications', { postingId: id }) },
    moveTo('paused', t('editor.pause')),
    {
      label: t('editor.duplicate'),
      busy: duplicate.isPending,
      onPress: () =>
        duplicate.mutate({ params: { id } }, { onSuccess: (copy) => go.to('EditPosting', { id: copy.id }) }),
    },
  ];
  return steps.filter((step) => step !== false);
}

/** The pinned buttons under a posting of the recruiter's own company. */
export function OwnerActions({ posting }: { posting: Posting }): ReactNode {
  const { t } = useText();
  const [likeliest] = useNextSteps(posting);
  return (
    <Row wrap>
      {posting.status !== 'closed' && (
        <Button kind="outline" label={t('common.edit')} onPress={() => go.to('EditPosting', { id: posting.id })} />
      )}
      {likeliest && <Button grow {...likeliest} />}
    </Row>
  );
}

/** Where the posting stands, with the actions that are not pinned. */
export function OwnerStatus({ posting }: { posting: Posting }): ReactNode {
  const { t } = useText();
  const [, ...steps] = useNextSteps(posting);
  const [closing, setClosing] = useState(false);
  const { status } = posting;
  return (
    <Card>
      <Row wrap spread>
        <Row wrap aria-live="polite" style={{ rowGap: 4 }}>
          <Badge {...postingLooks[status]} label={t(`posting.status_${status}`)} />
          <Text tone="quiet">{t(`editor.meaning_${status}`)}</Text>
        </Row>
        {steps.length > 0 && (
          <Row wrap gap={0} style={{ marginHorizontal: -13, marginVertical: -10, maxWidth: undefined, flexShrink: 1 }}>
            {steps.map((step) => (
              <Button key={step.label} kind="plain" {...step} />
            ))}
            {status !== 'closed' && (
              <Button
                kind="plain"
                danger
                label={t('common.close')}
                fullLabel={t('editor.close')}
                onPress={() => setClosing(true)}
              />
            )}
          </Row>
        )}
      </Row>
      {postingMoves[status].includes('published') && <PublishingBlocked />}
      {closing && <ClosePostingDialog posting={posting} onClose={() => setClosing(false)} />}
    </Card>
  );
}
