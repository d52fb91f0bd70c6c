import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { useText } from '@/hooks/useText';
import { AppError } from '@/services/errors';

type Screens = typeof import('@/screens/deferred');

const AFTER_FIRST_SCREEN_MS = 3000;

const useScreens = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

const load = (): Promise<void> =>
  import('@/screens/deferred').then(
    (screens) => useScreens.setState({ screens }),
    () => useScreens.setState({ failed: true })
  );

setTimeout(load, AFTER_FIRST_SCREEN_MS);
window.addEventListener('online', load);

/** Online, the script is missing because the server has been upgraded, and only a reload finds the new one. */
const retry = async (): Promise<void> => (navigator.onLine ? location.reload() : load());

export function deferred(name: keyof Screens): ComponentType {
  return function Deferred(props: object): ReactNode {
    const { t } = useText();
    const { screens, failed } = useScreens();
    useEffect(() => void (screens ?? load()), [screens]);
    const Loaded = screens?.[name] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    const error = failed ? new AppError('offline', t('common.offline')) : null;
    return (
      <Screen>
        <Loading of={{ error, refetch: retry }} />
      </Screen>
    );
  };
}
