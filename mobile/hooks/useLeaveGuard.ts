import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/stores/confirm';
import { useText } from './useText';

/** While `unsaved`, leaving the screen calls `ask` instead, and a browser asks before it closes or reloads the page. */
export function useHoldScreen(unsaved: boolean, ask: (leave: () => void) => unknown): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => ask(() => navigation.dispatch(data.action)));

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

/** Asks before unsaved changes are left behind. Call the result once they are saved, to leave without the question. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useText();
  const saved = useRef(false);

  useHoldScreen(unsaved, async (leave) => {
    const question = {
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      action: t('common.discard'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) leave();
  });

  return () => {
    saved.current = true;
  };
}
