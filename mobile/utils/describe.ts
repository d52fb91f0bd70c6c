import type { DocumentRecord, LanguageSkill, PostingSummary } from '@nahstelle/contract';
import type { Texts } from '@/locales';
import { daysSince } from './format';

export function payText(
  { salaryMin, salaryMax }: Pick<PostingSummary, 'salaryMin' | 'salaryMax'>,
  { t, format }: Texts
): string | undefined {
  if (salaryMin === null)
    return salaryMax === null ? undefined : t('posting.payUpTo', { pay: format.euros(salaryMax) });
  if (salaryMax === null) return t('posting.payFrom', { pay: format.euros(salaryMin) });
  if (salaryMin === salaryMax) return format.euros(salaryMin);
  return t('posting.payRange', { min: format.number(salaryMin), max: format.number(salaryMax) });
}

export function languageText({ code, level }: LanguageSkill, { t, words }: Texts): string {
  return `${words.language[code]} (${level === 'native' ? t('profile.native') : level})`;
}

export function periodText({ from, to }: { from: string; to: string | null }, { t, format }: Texts): string {
  return to ? `${format.month(from)} – ${format.month(to)}` : t('profile.since', { month: format.month(from) });
}

export function yearsText(years: number, { t, format }: Texts): string {
  return t('profile.years', { count: years, years: format.number(years) });
}

/** "since today", "for 3 days". */
export function sinceText(iso: string, { t }: Texts): string {
  return t('common.sinceDays', { count: Math.max(0, daysSince(iso)) });
}

/** The time for today, else the day. */
export function whenText(iso: string, { format }: Texts): string {
  return daysSince(iso) === 0 ? format.time(iso) : format.date(iso);
}

export function responseText(days: number | null, { t }: Texts): string | undefined {
  return days === null ? undefined : t('company.responseDays', { count: Math.max(1, Math.round(days)) });
}

export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function documentText({ kind, sizeBytes }: DocumentRecord, { t, format }: Texts): string {
  return joined(t(`documents.kind_${kind}`), format.fileSize(sizeBytes));
}
