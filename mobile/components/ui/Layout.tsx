import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FlexProps extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...props }: FlexProps): ReactNode {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 8,
  grow,
  wrap,
  spread,
  top,
  style,
  ...props
}: FlexProps & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactNode {
  return (
    <View
      style={[
        {
          flexDirection: 'row',
          alignItems: top ? 'flex-start' : 'center',
          columnGap: gap,
          rowGap: Math.min(gap, 8),
          maxWidth: '100%',
        },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...props}
    />
  );
}

/** Side by side on wide screens, one below the other on a phone. */
export function TwoColumns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <View style={[{ gap: 24 }, wide && { flexDirection: 'row', alignItems: 'flex-start' }]}>
      <Column gap={24} style={wide && { flex: 3 }}>
        {main}
      </Column>
      <Column gap={24} style={wide && { flex: 2 }}>
        {side}
      </Column>
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column>
      <Row spread wrap>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {action && <View style={{ marginVertical: -10, marginRight: -12 }}>{action}</View>}
      </Row>
      {children}
    </Column>
  );
}

export function Card({
  gap = 12,
  onPress,
  style,
  ...props
}: ViewProps & { gap?: number; onPress?: () => void }): ReactNode {
  const look = [useStyles().card, { gap }, style];
  return onPress ? <Touchable style={look} onPress={onPress} {...props} /> : <View style={look} {...props} />;
}

/** A browser also needs `visibility`, to take the content out of the keyboard's reach. */
const unseen = { opacity: 0, ...Platform.select({ web: { visibility: 'hidden' } }) };

/** Fills its parent. While `hidden` it stays laid out, so a map keeps its camera and a list its scroll position. */
export function Layer({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={hidden}
      pointerEvents={hidden ? 'none' : 'box-none'}
      style={[StyleSheet.absoluteFill, hidden && unseen]}
    >
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.hairline,
    padding: sizes.gutter,
  },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
