import type { ReactNode } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { asksToStaySignedIn } from '@/hooks/account';
import { useText } from '@/hooks/useText';

export interface Stay {
  value: boolean;
  onChange: (stay: boolean) => void;
}

export function StaySignedIn(stay: Stay): ReactNode {
  const { t } = useText();
  return asksToStaySignedIn && <Toggle role="checkbox" label={t('auth.stay')} hint={t('auth.stayHint')} {...stay} />;
}
