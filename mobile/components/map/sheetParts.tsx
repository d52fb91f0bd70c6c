import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';

/** At rest the sheet shows the count and the nearest posting. */
export const restingHeight = (mapHeight: number): number => Math.round(Math.min(216, mapHeight * 0.42));
export const raisedHeight = (mapHeight: number): number => Math.round(mapHeight * 0.55);

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

export function SheetBackground({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  return <View style={[style, useStyles().sheet]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 2 },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.quiet, opacity: 0.5 },
}));
