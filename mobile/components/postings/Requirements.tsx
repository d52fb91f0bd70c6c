import { meetsLanguage, meetsQualification, type Posting } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Fact } from '@/components/ui/Fact';
import { Card, Section } from '@/components/ui/Layout';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { languageText, yearsText } from '@/utils/describe';

function Match({ met }: { met: boolean | undefined }): ReactNode {
  const { t } = useText();
  if (met === undefined) return null;
  return met ? (
    <Badge tone="success" icon="checkmark" label={t('posting.met')} />
  ) : (
    <Badge tone="warning" icon="remove" label={t('posting.notMet')} />
  );
}

/** What the posting asks for and, to a candidate, whether their profile has it. */
export function Requirements({
  posting,
}: {
  posting: Pick<Posting, 'requiredQualification' | 'minExperienceYears' | 'languages'>;
}): ReactNode {
  const texts = useText();
  const { t, words } = texts;
  const profile = useProfile().data;
  const { requiredQualification: qualification, minExperienceYears: years } = posting;
  return (
    <Section title={t('posting.requirements')}>
      <Card>
        <Fact
          icon="school-outline"
          label={t('posting.qualification')}
          value={qualification === 'none' ? t('posting.notNeeded') : words.qualification[qualification]}
        >
          <Match met={profile && meetsQualification(profile.qualification, qualification)} />
        </Fact>
        <Fact
          icon="briefcase-outline"
          label={t('profile.experience')}
          value={years ? yearsText(years, texts) : t('posting.notNeeded')}
        >
          <Match met={profile && profile.experienceYears >= years} />
        </Fact>
        {posting.languages.map((language) => (
          <Fact
            key={language.code}
            icon="language-outline"
            label={t('posting.language')}
            value={languageText(language, texts)}
          >
            <Match met={profile && meetsLanguage(profile.languages, language)} />
          </Fact>
        ))}
      </Card>
    </Section>
  );
}
