import type { TextInputProps } from 'react-native';

export const emailEntry: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const passwordEntry: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const newPasswordEntry: TextInputProps = { ...passwordEntry, autoComplete: 'new-password' };
