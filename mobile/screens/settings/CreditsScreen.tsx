import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Card } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

const credits = [
  ['mail-outline', 'settings.creditPostcodes', 'OpenGeoDB (public domain); © OpenStreetMap contributors (ODbL 1.0)'],
  ['location-outline', 'settings.creditTowns', 'GeoNames (CC BY 4.0)'],
  [
    'map-outline',
    'settings.creditMap',
    '© GeoBasis-DE / BKG (dl-de/by-2-0, simplified); © OpenStreetMap contributors (ODbL 1.0)',
  ],
  ['globe-outline', 'settings.creditLand', 'Natural Earth (public domain)'],
  ['text-outline', 'settings.creditType', 'Manrope (SIL OFL 1.1); Ionicons (MIT)'],
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('settings.credits')}>
      <Card>
        {credits.map(([icon, label, source]) => (
          <Fact key={label} icon={icon} label={t(label)} value={source} />
        ))}
      </Card>
    </Screen>
  );
}
