import { missingParts, type Profile } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Banner } from '@/components/ui/Banner';
import { Card, Divider } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { hasResume, useChangeProfile, useDocuments } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { messageOf } from '@/services/errors';

/** How complete the profile is, and whether companies can find it. */
export function ProfileStanding({ profile }: { profile: Profile }): ReactNode {
  const { t } = useText();
  const change = useChangeProfile();
  const documents = useDocuments().data;
  const missing = documents ? missingParts(profile, hasResume(documents)) : [];
  const label = t('profile.completeness', { percent: profile.completeness });
  const open = (change.isPending ? change.variables.body : profile).openToOpportunities ?? false;
  return (
    <Card>
      <Text variant="cardTitle">{label}</Text>
      <ProgressBar label={label} percent={profile.completeness} />
      {missing.length > 0 && (
        <Text tone="quiet">
          {t('profile.missing', { parts: missing.map((part) => t(`profile.part_${part}`)).join(', ') })}
        </Text>
      )}
      <Divider />
      <Toggle
        label={t('profile.open')}
        hint={t('profile.openHint')}
        value={open}
        onChange={(openToOpportunities) => change.mutate({ body: { openToOpportunities } })}
      />
      {change.error && <Banner tone="danger" text={messageOf(change.error)} />}
    </Card>
  );
}
