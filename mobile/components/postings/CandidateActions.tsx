import { isActive, type Posting, type PostingSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { textSize } from '@/constants/textSize';
import { usePostingMarks } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { SaveButton } from './SaveToggle';

/** Until the whole posting has loaded, `myApplication` is not known. */
type Props = { posting: PostingSummary & Partial<Pick<Posting, 'myApplication'>> };

function MainAction({ posting: { id, myApplication: mine, status, companyId } }: Props): ReactNode {
  const { t, words } = useText();
  const applied = usePostingMarks()?.appliedPostingIds.includes(id);
  if (mine === undefined && applied)
    return <Button grow icon="checkmark" label={t('posting.applied')} onPress={() => go.tab('Applications')} />;
  if (mine && (isActive(mine.status) || status !== 'published')) {
    return (
      <Button
        grow
        small
        style={{ flexBasis: textSize(160), alignSelf: 'stretch' }}
        label={t('posting.appliedWith', { status: words.status[mine.status] })}
        fullLabel={t('posting.myApplication', { status: words.status[mine.status] })}
        onPress={() => go.to('Application', { id: mine.id })}
      />
    );
  }
  if (status !== 'published')
    return <Button grow label={t('posting.others')} onPress={() => go.to('Company', { id: companyId })} />;
  return (
    <Button grow label={t(mine ? 'posting.applyAgain' : 'posting.apply')} onPress={() => go.to('Apply', { id })} />
  );
}

/** Save, and Apply or the status of the application already sent. */
export function CandidateActions({ posting }: Props): ReactNode {
  return (
    <Row wrap>
      <SaveButton id={posting.id} />
      <MainAction posting={posting} />
    </Row>
  );
}
