import { meetsLanguage, meetsQualification, type Posting, type Profile } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { SkillsDialog } from '@/components/profile/ProfileDialogs';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Column, Divider, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/statuses';
import { textSize } from '@/constants/textSize';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import type { Texts } from '@/locales';
import { languageText, yearsText } from '@/utils/describe';

type Demands = Pick<Posting, 'requiredQualification' | 'minExperienceYears' | 'languages'>;

interface Requirement {
  icon: IconName;
  label: string;
  value: string;
  /** Unknown without a profile. */
  met: boolean | undefined;
}

function requirementsOf(posting: Demands, profile: Profile | undefined, texts: Texts): Requirement[] {
  const { t, words } = texts;
  const { requiredQualification: qualification, minExperienceYears: years } = posting;
  return [
    {
      icon: 'school-outline',
      label: t('posting.qualification'),
      value: qualification === 'none' ? t('posting.notNeeded') : words.qualification[qualification],
      met: profile && meetsQualification(profile.qualification, qualification),
    },
    {
      icon: 'briefcase-outline',
      label: t('profile.experience'),
      value: years ? yearsText(years, texts) : t('posting.notNeeded'),
      met: profile && profile.experienceYears >= years,
    },
    ...posting.languages.map((language): Requirement => ({
      icon: 'language-outline',
      label: t('posting.language'),
      value: languageText(language, texts),
      met: profile && meetsLanguage(profile.languages, language),
    })),
  ];
}

/** What the posting asks for and, to a candidate, whether their profile has it. */
export function Requirements({ posting }: { posting: Demands }): ReactNode {
  const texts = useText();
  const { t } = texts;
  const profile = useProfile().data;
  const [editing, setEditing] = useState(false);
  const requirements = requirementsOf(posting, profile, texts);
  return (
    <Section title={t('posting.requirements')}>
      <Card>
        {requirements.map(({ met, ...fact }) => (
          <Row key={fact.label + fact.value} wrap style={{ rowGap: 2, justifyContent: 'flex-end' }}>
            <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: textSize(140) }}>
              <Fact {...fact} />
            </Column>
            {met === true && <Badge tone="success" icon="checkmark" label={t('posting.met')} />}
            {met === false && <Badge tone="warning" icon="remove" label={t('posting.notMet')} />}
          </Row>
        ))}
        {requirements.some(({ met }) => met === false) && (
          <>
            <Divider />
            <Row wrap spread style={{ rowGap: 0, marginBottom: -8 }}>
              <Text tone="quiet">{t('posting.applyAnyway')}</Text>
              <Button
                kind="plain"
                label={t('posting.addSkills')}
                onPress={() => setEditing(true)}
                style={{ marginHorizontal: -13 }}
              />
            </Row>
          </>
        )}
      </Card>
      {editing && profile && <SkillsDialog profile={profile} onClose={() => setEditing(false)} />}
    </Section>
  );
}
