import type { Store } from './privateStorage';

const KEEP = 'keepAfterClosing';

/** Decided for each tab, so that another tab's choice never moves this one's data to lasting storage. */
let area: Storage = localStorage.getItem(KEEP) && !sessionStorage.getItem(KEEP) ? localStorage : sessionStorage;

export const privateStorage: Store = {
  getItem: async (key) => area.getItem(key),
  setItem: async (key, value) => area.setItem(key, value),
  removeItem: async (key) => area.removeItem(key),
};

export const secretStorage: Store = privateStorage;

export const keepAfterClosing: ((keep: boolean) => void) | undefined = (keep) => {
  sessionStorage.removeItem(KEEP);
  area = keep ? localStorage : sessionStorage;
  area.setItem(KEEP, 'chosen');
};
