import { create } from 'zustand';
import type { Scheme } from '@/constants/theme';

const schemeOf = ({ matches }: { matches: boolean }): Scheme => (matches ? 'dark' : 'light');
const prefersDark = matchMedia('(prefers-color-scheme: dark)');

/** react-native-web asks the browser at every render, which can make Chromium drop the event of a change. */
export const useSystemScheme = create(() => schemeOf(prefersDark));
prefersDark.addEventListener('change', (event) => useSystemScheme.setState(schemeOf(event), true));
