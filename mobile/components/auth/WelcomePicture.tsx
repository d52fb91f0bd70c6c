import { stages } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { statusLooks, type IconName } from '@/constants/statuses';
import { mapPalettes, sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { themedStyles, useTheme } from '@/hooks/useTheme';

/** Each street's distance from the top, its slope and its width. */
const streets: [DimensionValue, `${number}deg`, number][] = [
  ['24%', '-9deg', 7],
  ['66%', '7deg', 5],
  ['45%', '68deg', 8],
  ['-10%', '-52deg', 5],
  ['-25%', '48deg', 5],
  ['110%', '38deg', 5],
];

const markers: [IconName, left: DimensionValue, top: DimensionValue][] = [
  ['school-outline', '13%', '12%'],
  ['briefcase-outline', '29%', '33%'],
  ['construct-outline', '57%', '11%'],
  ['laptop-outline', '76%', '32%'],
  // These would lie under a small picture's card.
  ['flask-outline', '61%', '53%'],
  ['compass-outline', '21%', '56%'],
];

/** The product in one drawing: postings around you, and an application on its way. Its text is part of the picture. */
export function WelcomePicture({ large }: { large?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const { scheme } = useTheme();
  const height = large ? 440 : 210;
  const scale = large ? 1.3 : 1;
  const reach = large ? 340 : 200;
  return (
    <View aria-hidden style={[styles.ground, { height }]}>
      <View style={[styles.line, styles.river, { backgroundColor: mapPalettes[scheme].water }]} />
      {streets.map(([top, rotate, width]) => (
        <View key={rotate} style={[styles.line, { top, height: width, transform: [{ rotate }] }]} />
      ))}
      <View style={[styles.centred, styles.reach, { width: reach, height: reach, margin: -reach / 2 }]} />
      <View style={[styles.centred, styles.me]} />
      {markers.slice(0, large ? undefined : 4).map(([icon, left, top]) => {
        const chosen = icon === 'construct-outline';
        return (
          <View
            key={icon}
            style={[
              styles.marker,
              chosen && styles.chosen,
              { left, top, transform: [{ scale: chosen ? scale * 1.2 : scale }] },
            ]}
          >
            <Icon name={icon} color={chosen ? 'onAccent' : 'accent'} />
          </View>
        );
      })}
      <Column gap={8} style={[styles.card, { marginBottom: large ? 36 : 12, transform: [{ scale }] }]}>
        <Row gap={10}>
          <View style={styles.status}>
            <Icon name={statusLooks.interview.icon} color={statusLooks.interview.tone} />
          </View>
          <Column gap={0} grow>
            <Text weight="bold" allowFontScaling={false} numberOfLines={1} style={styles.title}>
              {t('timeline.interview')}
            </Text>
            <Text tone="quiet" allowFontScaling={false} numberOfLines={1} style={styles.detail}>
              {t('auth.picturePosting')}
            </Text>
          </Column>
        </Row>
        <Row gap={4}>
          {stages.map((stage, index) => (
            <View key={stage} style={[styles.stage, index <= stages.indexOf('interview') && styles.reached]} />
          ))}
        </Row>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.accentTint,
  },
  line: { position: 'absolute', left: '-50%', width: '200%', backgroundColor: colors.card },
  river: { top: '130%', height: 30, transform: [{ rotate: '-58deg' }] },
  centred: { position: 'absolute', left: '50%', top: '42%', borderRadius: 999 },
  reach: { borderWidth: 1, borderColor: `${colors.mark}88`, backgroundColor: `${colors.mark}1F` },
  me: { width: 20, height: 20, margin: -10, borderWidth: 3, borderColor: colors.card, backgroundColor: colors.mark },
  marker: {
    position: 'absolute',
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.mark,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.card, backgroundColor: colors.accent },
  card: {
    width: 264,
    padding: 10,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  status: { padding: 8, borderRadius: 8, backgroundColor: colors[`${statusLooks.interview.tone}Tint`] },
  title: { fontSize: 14, lineHeight: 19 },
  detail: { fontSize: 12, lineHeight: 17 },
  stage: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.mark },
}));
