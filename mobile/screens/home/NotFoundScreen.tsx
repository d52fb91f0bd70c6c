import { errorText } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function NotFoundScreen(): ReactNode {
  const { t, locale } = useText();
  return (
    <Screen title={t('nav.notFound')}>
      <EmptyState icon="compass-outline" text={errorText('not_found', locale)}>
        <Button label={t('nav.toHome')} onPress={go.restart} />
      </EmptyState>
    </Screen>
  );
}
