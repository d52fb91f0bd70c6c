import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { useProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function CarryOn(): ReactNode {
  const { t } = useText();
  const profile = useProfile().data;
  return (
    <Section title={t('home.carryOn')}>
      <LinkRow
        icon="map-outline"
        title={t('home.findPostings')}
        detail={t('home.findPostingsHint')}
        onPress={() => go.tab('Map')}
      />
      {profile && profile.completeness < 100 && (
        <LinkRow
          icon="person-outline"
          title={t('home.completeProfile')}
          detail={t('profile.completeness', { percent: profile.completeness })}
          onPress={() => go.tab('Profile')}
        />
      )}
      <LinkRow icon="bookmark-outline" title={t('posting.savedTitle')} onPress={() => go.to('Saved')} />
    </Section>
  );
}
