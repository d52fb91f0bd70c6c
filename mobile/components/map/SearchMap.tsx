import type { SearchParams } from '@nahstelle/contract';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { usePostingMarks } from '@/hooks/postings';
import { useMarkers } from '@/hooks/search';
import { useSearchMap } from '@/hooks/useSearchMap';
import { useText } from '@/hooks/useText';
import { clearMapFocus } from '@/stores/mapFocus';
import { chooseCentre, useSearchStore, type Centre } from '@/stores/search';
import { MapCanvas } from './MapCanvas';
import { MarksContext } from './MarkerFace';
import { raisedHeight, restingHeight } from './sheetParts';
import { TypeChips } from './TypeChips';

const CHIPS_HEIGHT = 52;

interface SearchMapProps {
  query: SearchParams;
  enabled: boolean;
  centre: Centre | undefined;
  hasHome: boolean;
  /** Given when a sheet lies on the map. */
  mapHeight?: number;
}

/** The map with its markers and the controls that float on it. */
export const SearchMap = memo(function SearchMap({
  query,
  enabled,
  centre,
  hasHome,
  mapHeight,
}: SearchMapProps): ReactNode {
  const { t } = useText();
  const radiusKm = useSearchStore(({ filters }) => filters.radiusKm);
  const bottom = restingHeight(mapHeight ?? 0);
  const hiddenShare = mapHeight ? (raisedHeight(mapHeight) - bottom) / (mapHeight - CHIPS_HEIGHT - bottom) : 0;
  const { focus, viewport, onViewportChange, onMarkerPress, searchHere, recentre } = useSearchMap(
    centre,
    radiusKm,
    hiddenShare
  );
  useEffect(() => clearMapFocus, [query]);
  const markers = useMarkers(query, viewport, { enabled });
  const geo = centre?.geo;
  const circle = useMemo(() => geo && { centre: geo, radiusKm }, [geo, radiusKm]);
  const covered = useMemo(() => ({ top: CHIPS_HEIGHT, bottom }), [bottom]);
  const goHome = (): void => {
    if (hasHome) chooseCentre(null);
    recentre();
  };
  return (
    <View style={{ flex: 1 }}>
      <View style={styles.controls}>
        <TypeChips />
        <Row top style={styles.passThrough}>
          <Row grow style={[styles.passThrough, styles.middle]}>
            {searchHere && <Button small icon="refresh" label={t('map.searchHere')} onPress={searchHere} />}
          </Row>
          <IconButton icon="locate" label={t(hasHome ? 'map.backHome' : 'map.recentre')} onPress={goHome} />
        </Row>
      </View>
      <MarksContext value={usePostingMarks()}>
        {/* While the position is awaited, drawing the whole country would only delay it. */}
        {enabled && (
          <MapCanvas
            markers={markers}
            circle={circle}
            focus={focus}
            covered={covered}
            onViewportChange={onViewportChange}
            onMarkerPress={onMarkerPress}
            onBackgroundPress={clearMapFocus}
          />
        )}
      </MarksContext>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 4, left: 12, right: 12, zIndex: 1, gap: 4, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', paddingLeft: 44 },
});
