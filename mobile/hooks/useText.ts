import { textsFor, type Texts } from '@/locales';
import { localeOf, usePreferences } from '@/stores/preferences';

export function useText(): Texts {
  return textsFor(usePreferences(localeOf));
}
