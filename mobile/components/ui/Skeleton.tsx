import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View, type DimensionValue } from 'react-native';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { Card, Column, Row } from './Layout';

/** Shimmering cards in the shape of what is loading. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const { colors } = useTheme();
  const { t } = useText();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const shimmer = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    shimmer.start();
    return () => shimmer.stop();
  }, [opacity]);
  const block = (width: DimensionValue, height: number): ReactNode => (
    <View style={{ width, height, borderRadius: 8, backgroundColor: colors.quietTint }} />
  );
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{ opacity, gap: 12 }}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            {block(56, 56)}
            <Column gap={8} grow>
              {block('85%', 16)}
              {block('50%', 12)}
              {block('65%', 12)}
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}
