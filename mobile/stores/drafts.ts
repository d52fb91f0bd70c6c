import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { privateStorage } from '@/services/privateStorage';

/** Unsent letters and messages, by the id of their posting or chat. */
export const useDrafts = create<{ texts: Record<string, string> }>()(
  persist(() => ({ texts: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => privateStorage),
    skipHydration: true,
  })
);

export function useDraft(id: string): [text: string, setText: (text: string) => void] {
  const text = useDrafts(({ texts }) => texts[id] ?? '');
  const setText = (next: string): void =>
    void useDrafts.setState(({ texts: { [id]: _old, ...others } }) => ({
      texts: next ? { ...others, [id]: next } : others,
    }));
  return [text, setText];
}
