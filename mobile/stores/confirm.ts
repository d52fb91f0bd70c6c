import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  action: string;
  danger?: boolean;
}

export const useConfirmStore = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Asks a yes-or-no question. iOS shows one modal at a time, so never call it from inside a dialog. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useConfirmStore.setState({ open: null });
      resolve(yes);
    };
    useConfirmStore.setState({ open: { ...question, answer } });
  });
}
