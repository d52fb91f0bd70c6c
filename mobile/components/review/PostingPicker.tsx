import type { ReactNode } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/States';
import { useOwnPostings } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { joined } from '@/utils/describe';

interface PostingPickerProps {
  status: string;
  /** What choosing no posting is called. */
  noneLabel: string;
  value: string | undefined;
  onChange: (postingId: string | undefined) => void;
}

export function PostingPicker({ status, noneLabel, value, onChange }: PostingPickerProps): ReactNode {
  const { t } = useText();
  const postings = useOwnPostings({ status });
  if (!postings.data) return <Loading of={postings} cards={1} />;
  return (
    <>
      <Column gap={4} role="radiogroup" aria-label={t('posting.title')}>
        <Toggle role="radio" label={noneLabel} value={!value} onChange={() => onChange(undefined)} />
        {postings.data.map(({ id, title, place, applications, openApplications }) => (
          <Toggle
            key={id}
            role="radio"
            label={title}
            hint={joined(place, t('editor.applications', { count: applications, open: openApplications }))}
            value={id === value}
            onChange={() => onChange(id)}
          />
        ))}
      </Column>
      {postings.hasMore && <Button small kind="outline" label={t('common.more')} onPress={postings.loadMore} />}
    </>
  );
}
