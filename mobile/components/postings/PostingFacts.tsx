import type { PostingSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { Card } from '@/components/ui/Layout';
import { typeIcons, type IconName } from '@/constants/statuses';
import { textSize } from '@/constants/textSize';
import { useDistanceTo } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import type { TextKey } from '@/locales';
import { joined, payText } from '@/utils/describe';

// prettier-ignore
export type KeyFacts = Pick<PostingSummary, 'type' | 'industry' | 'salaryMin' | 'salaryMax' | 'startDate' | 'remotePossible' | 'place'> &
  Partial<Pick<PostingSummary, 'geo'>>;

/** What decides at a glance. A posting's card already knows all of it. */
export function PostingFacts({ posting }: { posting: KeyFacts }): ReactNode {
  const texts = useText();
  const { t, words, format } = texts;
  const { fontScale } = useWindowDimensions();
  const km = useDistanceTo(posting.geo);
  const { type, startDate } = posting;
  const facts: [IconName, TextKey, string][] = [
    [typeIcons[type], 'posting.type', words.type[type]],
    ['cash-outline', 'posting.pay', payText(posting, texts) ?? t('posting.payUnknown')],
    ['calendar-outline', 'posting.start', startDate ? format.date(startDate) : t('posting.startOpen')],
    ['location-outline', 'posting.town', joined(posting.place, km !== undefined && format.distance(km)) || '–'],
    ['business-outline', 'company.industry', words.industry[posting.industry]],
    ['laptop-outline', 'posting.remote', t(posting.remotePossible ? 'posting.remotePossible' : 'posting.onSite')],
  ];
  return (
    <Card style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 16 }}>
      {facts.map(([icon, label, value]) => (
        <View key={label} style={{ flexGrow: 1, flexBasis: '30%', minWidth: textSize(136 * Math.min(fontScale, 2)) }}>
          <Fact icon={icon} label={t(label)} value={value} />
        </View>
      ))}
    </Card>
  );
}
