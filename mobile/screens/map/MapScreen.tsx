import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MapSheet } from '@/components/map/MapSheet';
import { Results } from '@/components/map/Results';
import { ResultsPane } from '@/components/map/ResultsPane';
import { SearchBar } from '@/components/map/SearchBar';
import { SearchMap } from '@/components/map/SearchMap';
import { TypeChips } from '@/components/map/TypeChips';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Layer } from '@/components/ui/Layout';
import { mapAvailable } from '@/constants/config';
import { sizes } from '@/constants/theme';
import { useSearchCentre } from '@/hooks/places';
import { useSearchParams } from '@/hooks/search';
import { useDebounced } from '@/hooks/useDebounced';
import { useFrame } from '@/hooks/useFrame';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';

/** A position that comes this quickly spares a search of the whole country. */
const PATIENCE_MS = 1200;

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const { wide, top } = useFrame(t('nav.map'));
  const where = useSearchCentre({ askDevice: true });
  const query = useSearchParams(where.centre);
  const impatient = useDebounced(true, PATIENCE_MS, false);
  const enabled = !where.waiting || impatient;
  const search = useMemo(() => ({ query, enabled }), [query, enabled]);
  // On a slow phone the markers come first, and the cards a moment later.
  const listed = useDeferredValue(search, { query, enabled: false });
  const [listShown, setListShown] = useState(false);
  const [height, setHeight] = useState(0);
  const toList = useMemo(
    () => <Button small kind="outline" icon="list" label={t('map.list')} onPress={() => setListShown(true)} />,
    [t]
  );
  const toMap = useMemo(
    () => <Button small kind="outline" icon="map-outline" label={t('nav.map')} onPress={() => setListShown(false)} />,
    [t]
  );

  if (wide && mapAvailable) {
    return (
      <View role="main" style={[styles.page, styles.sideBySide]}>
        <View style={styles.column}>
          <View style={styles.bar}>
            <SearchBar {...where} />
          </View>
          <ResultsPane {...listed} sortable />
        </View>
        <SearchMap {...search} centre={where.centre} hasHome={where.hasHome} />
      </View>
    );
  }

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.bar, { paddingTop: top + 8 }]}>
        <SearchBar {...where} />
      </View>
      <View
        testID="map-area"
        style={styles.page}
        onLayout={({ nativeEvent }) => setHeight((known) => nativeEvent.layout.height || known)}
      >
        {mapAvailable && height > 0 && (
          <Layer hidden={listShown}>
            <SearchMap {...search} centre={where.centre} hasHome={where.hasHome} mapHeight={height} />
            <MapSheet {...listed} mapHeight={height} action={toList} />
          </Layer>
        )}
        {(listShown || !mapAvailable) && (
          <>
            <Column gap={4} style={styles.listHead}>
              <TypeChips />
              {!mapAvailable && <Banner text={t('map.noKey')} />}
            </Column>
            <Results {...listed} sortable action={mapAvailable && toMap} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  column: { width: 440, maxWidth: '50%', borderRightWidth: 1, borderColor: colors.hairline },
  bar: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  listHead: { paddingHorizontal: sizes.gutter - 4, paddingTop: 4 },
}));
