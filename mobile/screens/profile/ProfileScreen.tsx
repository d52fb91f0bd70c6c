import type { Profile } from '@nahstelle/contract';
import { useState, type ComponentType, type ReactNode } from 'react';
import { DocumentsSection } from '@/components/documents/DocumentsSection';
import { EntrySection } from '@/components/profile/EntrySection';
import {
  PersonalDialog,
  SkillsDialog,
  WishesDialog,
  type ProfileDialogProps,
} from '@/components/profile/ProfileDialogs';
import { ProfileStanding } from '@/components/profile/ProfileStanding';
import { SkillFacts, WishFacts } from '@/components/profile/ProfileSummary';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Section, TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { WhenLoaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { refresh } from '@/services/cache';

function Part({
  title,
  profile,
  Editor,
  children,
}: {
  title: string;
  profile: Profile;
  Editor: ComponentType<ProfileDialogProps>;
  children: ReactNode;
}): ReactNode {
  const { t } = useText();
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title={title}
      action={
        <Button
          kind="plain"
          label={t('common.edit')}
          fullLabel={`${t('common.edit')}: ${title}`}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Card>{children}</Card>
      {editing && <Editor profile={profile} onClose={() => setEditing(false)} />}
    </Section>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen width="page" title={t('nav.profile')} onRefresh={() => refresh('document')}>
      <WhenLoaded source={useProfile()}>
        {(profile) => (
          <TwoColumns
            main={
              <>
                <ProfileStanding profile={profile} />
                <Part title={t('profile.personal')} profile={profile} Editor={PersonalDialog}>
                  <Fact
                    icon="person-outline"
                    label={t('profile.name')}
                    value={`${profile.firstName} ${profile.lastName}`.trim() || t('profile.notGiven')}
                  />
                  <Fact
                    icon="location-outline"
                    label={t('profile.postcode')}
                    value={profile.postcode ?? t('profile.notGiven')}
                  />
                  <Fact icon="gift-outline" label={t('profile.birthYear')} value={profile.birthYear?.toString()} />
                </Part>
                <DocumentsSection />
              </>
            }
            side={
              <>
                <EntrySection profile={profile} list="education" />
                <EntrySection profile={profile} list="experience" />
                <Part title={t('profile.skills')} profile={profile} Editor={SkillsDialog}>
                  <SkillFacts {...profile} />
                </Part>
                <Part title={t('profile.wishes')} profile={profile} Editor={WishesDialog}>
                  <WishFacts {...profile} />
                  {!profile.desiredTypes.length && !profile.desiredIndustries.length && (
                    <Text tone="quiet">{t('profile.noWishes')}</Text>
                  )}
                </Part>
              </>
            }
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}
