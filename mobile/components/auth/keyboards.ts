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

/** The return key moves on to the form's field `next`, and the keyboard stays open. */
export function leadsOn<Name>(form: { setFocus: (name: Name) => void }, next: Name): TextInputProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) };
}
