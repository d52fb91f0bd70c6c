import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { SearchParams } from '@nahstelle/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { themedStyles } from '@/hooks/useTheme';
import { clearMapFocus, useHasSelection } from '@/stores/mapFocus';
import { ResultsPane } from './ResultsPane';

/** At rest the sheet shows the count and the nearest posting. */
export const restingHeight = (mapHeight: number): number => Math.round(Math.min(216, mapHeight * 0.42));

interface ResultsSheetProps {
  query: SearchParams;
  enabled: boolean;
  mapHeight: number;
  action: ReactNode;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }: { style?: object | null | false | '' }): ReactNode {
  return <View style={[style, useStyles().sheet]} />;
}

export function ResultsSheet({ mapHeight, ...results }: ResultsSheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const ScrollComponent = useBottomSheetScrollableCreator();
  const selecting = useHasSelection();
  const snapPoints = useMemo(
    () => [restingHeight(mapHeight), Math.round(mapHeight * 0.55), mapHeight - 8],
    [mapHeight]
  );

  // Given its container's height, the sheet does not measure it, and so stays put while another screen hides the map.
  const container = useSharedValue({ height: mapHeight, offset: { top: 0, bottom: 0, left: 0, right: 0 } });
  useEffect(() => container.set((layout) => ({ ...layout, height: mapHeight })), [container, mapHeight]);

  useEffect(() => sheet.current?.snapToIndex(selecting ? 1 : 0), [selecting]);

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        clearMapFocus();
        return true;
      });
      return () => back.remove();
    }, [selecting])
  );

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      containerLayoutState={container}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Background}
    >
      <ResultsPane {...results} sortable={false} ScrollComponent={ScrollComponent} />
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 2 },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.quiet, opacity: 0.5 },
}));
