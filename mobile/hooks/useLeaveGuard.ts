import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/stores/confirm';
import { useText } from './useText';

/** Asks before unsaved changes are left behind. Call the result once they are saved, to leave without the question. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useText();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      action: t('common.discard'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return () => {
    saved.current = true;
  };
}
