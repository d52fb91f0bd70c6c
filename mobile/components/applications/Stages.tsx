import { isActive, stages, type ApplicationStatus, type ApplicationSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { statusLooks, type IconName } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { stageReached } from '@/utils/turn';

const fillOf = (status: ApplicationStatus): 'won' | 'passed' | 'ended' =>
  status === 'hired' ? 'won' : isActive(status) ? 'passed' : 'ended';
const iconOf = (status: ApplicationStatus): IconName =>
  status === 'hired' ? 'flag-outline' : statusLooks[status].icon;

/** Five segments, for a card. */
export function StageBar({ application }: { application: ApplicationSummary }): ReactNode {
  const styles = useStyles();
  const reached = stageReached(application);
  const filled = styles[fillOf(application.status)];
  return (
    <Row gap={3} aria-hidden style={{ marginVertical: 2 }}>
      {stages.map((stage, index) => (
        <View key={stage} style={[styles.segment, index <= reached && filled]} />
      ))}
    </Row>
  );
}

/** The way from submitted to hired, and how far this application has come. The chip below says it in large text. */
export function Stages({ application }: { application: ApplicationSummary }): ReactNode {
  const styles = useStyles();
  const { t, words } = useText();
  const reached = stageReached(application);
  const filled = styles[fillOf(application.status)];
  const label = t('application.stage', {
    stage: reached + 1,
    of: stages.length,
    status: words.status[application.status],
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.stages}>
      {stages.map((stage, index) => (
        <Column key={stage} gap={4} style={styles.stage}>
          <Row gap={0} style={{ alignSelf: 'stretch' }}>
            <View style={[styles.line, index <= reached && filled, index === 0 && styles.hidden]} />
            <View style={[styles.dot, index <= reached && filled]}>
              <Icon
                name={index < reached ? 'checkmark' : iconOf(index === reached ? application.status : stage)}
                size={16}
                color={index <= reached ? 'onAccent' : 'quiet'}
              />
            </View>
            <View style={[styles.line, index < reached && filled, index === stages.length - 1 && styles.hidden]} />
          </Row>
          <Text
            variant="meta"
            centred
            maxFontSizeMultiplier={1.1}
            weight={index === reached ? 'bold' : 'regular'}
            tone={index === reached ? 'text' : 'quiet'}
            style={{ maxWidth: '100%' }}
          >
            {t(`application.stage_${stage}`)}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  stages: { flexDirection: 'row', marginHorizontal: -8 },
  stage: { flex: 1, alignItems: 'center' },
  line: { flex: 1, height: 3, backgroundColor: colors.hairline },
  hidden: { opacity: 0 },
  dot: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.quietTint,
  },
  passed: { backgroundColor: colors.accent },
  won: { backgroundColor: colors.success },
  ended: { backgroundColor: colors.quiet },
}));
