import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/statuses';
import { sizes } from '@/constants/theme';
import { usePostingMarks, useSetSaved } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';

/** A tap shows at once. A guest signs in first, and the posting is then saved. */
function useSaved(id: string, knownSaved = false): { saved: boolean; icon: IconName; toggle: () => void } {
  const guest = useRole() === 'guest';
  const { mutate, isPending, variables } = useSetSaved();
  const stored = usePostingMarks()?.savedPostingIds.includes(id) || knownSaved;
  // A list reuses its rows, so the pending change may be another posting's.
  const saved = isPending && variables.id === id ? variables.saved : stored;
  return {
    saved,
    icon: saved ? 'bookmark' : 'bookmark-outline',
    toggle: () => (guest ? go.to('SignIn', { thenSave: id }) : mutate({ id, saved: !saved })),
  };
}

export function SaveButton({ id }: { id: string }): ReactNode {
  const { t } = useText();
  const { saved, icon, toggle } = useSaved(id);
  return <Button kind="outline" icon={icon} label={t(saved ? 'posting.saved' : 'posting.save')} onPress={toggle} />;
}

/** The bookmark in a card's corner. */
export function SaveToggle({ id, title, knownSaved }: { id: string; title: string; knownSaved?: boolean }): ReactNode {
  const { t } = useText();
  const { saved, icon, toggle } = useSaved(id, knownSaved);
  return (
    <Touchable
      role="checkbox"
      aria-checked={saved}
      aria-label={`${t('posting.save')}: ${title}`}
      onPress={toggle}
      style={{ width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={icon} size={22} color={saved ? 'accent' : 'quiet'} />
    </Touchable>
  );
}
