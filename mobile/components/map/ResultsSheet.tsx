import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { SearchParams } from '@nahstelle/contract';
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { clearMapFocus, useHasSelection } from '@/stores/mapFocus';
import { ResultsPane } from './ResultsPane';
import { raisedHeight, restingHeight, SheetBackground, SheetHandle } from './sheetParts';

export interface ResultsSheetProps {
  query: SearchParams;
  enabled: boolean;
  mapHeight: number;
  action: ReactNode;
  /** While this is given the sheet stays empty. It is called once the sheet is in its place. */
  onSettle?: () => void;
}

export const ResultsSheet = memo(function ResultsSheet({
  mapHeight,
  onSettle,
  ...results
}: ResultsSheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const ScrollComponent = useBottomSheetScrollableCreator();
  const selecting = useHasSelection();
  const [firstIndex] = useState(Number(selecting));
  const snapPoints = useMemo(() => [restingHeight(mapHeight), raisedHeight(mapHeight), mapHeight - 8], [mapHeight]);

  useEffect(() => sheet.current?.snapToIndex(Number(selecting)), [selecting]);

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
    <GestureHandlerRootView testID="sheet" pointerEvents="box-none" style={[StyleSheet.absoluteFill, { zIndex: 2 }]}>
      <BottomSheet
        ref={sheet}
        index={firstIndex}
        snapPoints={snapPoints}
        onChange={onSettle}
        enableDynamicSizing={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        {!onSettle && <ResultsPane {...results} sortable={false} ScrollComponent={ScrollComponent} />}
      </BottomSheet>
    </GestureHandlerRootView>
  );
});
