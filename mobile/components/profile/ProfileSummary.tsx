import type { SharedProfile, Talent } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Card } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';
import { joined, languageText, periodText, yearsText } from '@/utils/describe';

export function SkillFacts({
  qualification,
  experienceYears,
  languages,
}: Pick<Talent, 'qualification' | 'experienceYears' | 'languages'>): ReactNode {
  const texts = useText();
  const { t, words } = texts;
  return (
    <>
      <Fact icon="school-outline" label={t('posting.qualification')} value={words.qualification[qualification]} />
      <Fact icon="briefcase-outline" label={t('profile.experience')} value={yearsText(experienceYears, texts)} />
      <Fact
        icon="language-outline"
        label={t('profile.languages')}
        value={languages.map((language) => languageText(language, texts)).join(', ')}
      />
    </>
  );
}

export function WishFacts({
  desiredTypes,
  desiredIndustries,
}: Pick<Talent, 'desiredTypes' | 'desiredIndustries'>): ReactNode {
  const { t, words } = useText();
  return (
    <>
      <Fact
        icon="compass-outline"
        label={t('profile.desiredTypes')}
        value={desiredTypes.map((type) => words.type[type]).join(', ')}
      />
      <Fact
        icon="business-outline"
        label={t('profile.desiredIndustries')}
        value={desiredIndustries.map((industry) => words.industry[industry]).join(', ')}
      />
    </>
  );
}

/** A profile as a company sees it. */
export function ProfileSummary({ profile }: { profile: SharedProfile }): ReactNode {
  const texts = useText();
  return (
    <Card>
      <Fact icon="location-outline" label={texts.t('profile.postcode')} value={profile.postcode} />
      <SkillFacts {...profile} />
      {profile.education.map((entry, index) => (
        <Fact
          key={index}
          icon="library-outline"
          label={periodText(entry, texts)}
          value={joined(entry.school, entry.degree)}
        />
      ))}
      {profile.experience.map((entry, index) => (
        <Fact
          key={index}
          icon="construct-outline"
          label={periodText(entry, texts)}
          value={`${joined(entry.title, entry.employer)}\n${entry.text}`.trim()}
        />
      ))}
    </Card>
  );
}
