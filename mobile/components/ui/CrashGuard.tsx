import { Component, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { resetCache } from '@/services/cache';
import { Button } from './Button';
import { Column } from './Layout';
import { EmptyState } from './States';

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useText();
  return (
    <Column grow role="main" style={{ justifyContent: 'center', padding: 24 }}>
      <EmptyState icon="alert-circle-outline" text={t('common.failed')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Column>
  );
}

/** Without it, one error while drawing closes the app. Trying again drops the cache, which may be the cause. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly retry = (): void => {
    resetCache();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onRetry={this.retry} /> : this.props.children;
  }
}
