import type { Locale } from '@nahstelle/contract';
import { palettes, type Scheme } from '@/constants/theme';

export function applyAppearance(scheme: Scheme, locale: Locale): void {
  const { style } = Object.assign(document.documentElement, { lang: locale });
  style.colorScheme = scheme;
  style.background = palettes[scheme].page;
  for (const name of ['accent', 'card', 'quiet'] as const) style.setProperty(`--${name}`, palettes[scheme][name]);
}
