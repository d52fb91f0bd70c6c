import Toast from 'react-native-toast-message';
import { messageOf } from './errors';

export function showSuccess(text: string): void {
  Toast.show({ type: 'success', text1: text, text2: undefined, onPress: Toast.hide });
}

export function showFailure(error: unknown): void {
  Toast.show({ type: 'error', text1: messageOf(error), text2: undefined, visibilityTime: 6000, onPress: Toast.hide });
}

export function showNotice(title: string, body: string, open: () => void): void {
  const onPress = (): void => {
    Toast.hide();
    open();
  };
  Toast.show({ type: 'info', text1: title, text2: body, visibilityTime: 6000, onPress });
}
