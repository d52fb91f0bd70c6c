import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { useApplications } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { go } from '@/navigation/go';

/** Works through what waits for the company, longest first, without going back to a list each time. */
export function NextWaiting({ after }: { after: string }): ReactNode {
  const { t } = useText();
  const wide = useIsWide();
  const waiting = useApplications({ waiting: true }).data ?? [];
  const next = waiting[waiting.findIndex(({ id }) => id === after) + 1] ?? waiting[0];
  if (!next || next.id === after) return null;
  const look = {
    icon: 'chevron-forward',
    label: t('review.nextWaiting'),
    onPress: () => go.replace('Application', { id: next.id }),
  } as const;
  return wide ? <Button small kind="outline" {...look} /> : <IconButton {...look} />;
}
