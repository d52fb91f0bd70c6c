import { isActive, type Posting } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { statusLooks } from '@/constants/statuses';
import { usePostingMarks, useSetSaved } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';

function SaveButton({ id }: { id: string }): ReactNode {
  const { t } = useText();
  const guest = useRole() === 'guest';
  const setSaved = useSetSaved();
  const stored = usePostingMarks()?.savedPostingIds.includes(id) ?? false;
  const saved = setSaved.isPending ? setSaved.variables.saved : stored;
  const toggle = (): void => (guest ? go.to('SignIn', { thenSave: id }) : setSaved.mutate({ id, saved: !saved }));
  return (
    <Button
      kind="outline"
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={t(saved ? 'posting.saved' : 'posting.save')}
      onPress={toggle}
    />
  );
}

/** Save, and Apply or the status of the application already sent. */
export function CandidateActions({ posting }: { posting: Posting }): ReactNode {
  const { t, words } = useText();
  const { id, myApplication: mine, status, companyId } = posting;
  return (
    <Row wrap>
      <SaveButton id={id} />
      {mine && (isActive(mine.status) || status !== 'published') ? (
        <Button
          grow
          icon={statusLooks[mine.status].icon}
          label={words.status[mine.status]}
          fullLabel={t('posting.myApplication', { status: words.status[mine.status] })}
          onPress={() => go.to('Application', { id: mine.id })}
        />
      ) : status === 'published' ? (
        <Button grow label={t(mine ? 'posting.applyAgain' : 'posting.apply')} onPress={() => go.to('Apply', { id })} />
      ) : (
        <Button grow label={t('posting.others')} onPress={() => go.to('Company', { id: companyId })} />
      )}
    </Row>
  );
}
