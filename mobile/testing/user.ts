// What a person does with the screen. Each step first waits for its control to be there.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { textsFor, type Texts } from '@/locales';
import { currentLocale } from '@/stores/preferences';

type Name = string | RegExp;

/** A text of the app, in its present language. */
export const t: Texts['t'] = (key, values) => textsFor(currentLocale()).t(key, values);

/** For a card or a button whose name goes on after `text`. */
export const startingWith = (text: string): RegExp => new RegExp(`^${text.replace(/[^\w\s]/g, '\\$&')}`);

/** What can be reached now: an open dialog, else the screen. */
export const front = () => within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root);

const wordsIn = (node: ReactTestInstance | string): string =>
  typeof node === 'string' ? node : node.children.map(wordsIn).join('');

/** Every text that is showing, from top to bottom. */
export const shownTexts = (): string[] => screen.queryAllByText(/\S/).map(wordsIn);

/** `waitFor`, failing with the texts on the screen instead of its whole tree. */
export function until<T>(check: () => T, timeout?: number): Promise<T> {
  return waitFor(check, {
    timeout,
    interval: 25,
    onTimeout: (error) => {
      const message = `${error.message}\n\nShowing: ${shownTexts().join(' | ')}`;
      return Object.assign(error, { message, stack: error.stack?.replace(error.message, () => message) });
    },
  });
}

function last(elements: ReactTestInstance[], what: string): ReactTestInstance {
  if (elements.length === 0) throw new Error(`Found no ${what}`);
  return elements.at(-1)!;
}

export const see = (text: Name, timeout?: number) =>
  until(() => last(screen.queryAllByText(text), `text "${text}"`), timeout);

export const gone = (text: Name) => until(() => expect(screen.queryAllByText(text).length).toBe(0));

const PRESSABLE = /^(button|link|tab|radio|checkbox|switch)$/;

/** The enabled control with this label or text. Of several, the last. */
export const control = (name: Name, role: Name = PRESSABLE) =>
  until(() => last(front().queryAllByRole(role, { name, disabled: false }), `enabled control "${name}"`));

export async function press(name: Name, role?: Name): Promise<void> {
  fireEvent.press(await control(name, role));
}

/** The text field with this label. */
export function field(label: Name): Promise<ReactTestInstance> {
  const inputs = () =>
    front()
      .queryAllByLabelText(label)
      .filter(({ type }) => String(type) === 'TextInput');
  return until(() => last(inputs(), `field "${label}"`));
}

export async function fill(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await field(label), text);
}

/** Unfolds a date or time field, turns its wheel, and folds it again. */
export async function pickDate(label: Name, date: Date): Promise<void> {
  await press(label);
  const wheel = await until(() => front().UNSAFE_getByType('RNDateTimePicker' as never));
  fireEvent(wheel, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await press(label);
}
