import { distanceKm, type Geo, type Marker } from '@nahstelle/contract';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useMapFocus } from '@/stores/mapFocus';
import { chooseCentre, type Centre } from '@/stores/search';
import { boundsAround, coarse, diagonalKm, GERMANY, middleOf, panToUncover, type Bounds } from '@/utils/bounds';
import { tapOutcome } from '@/utils/markers';

interface SearchMap {
  /** What the camera should show. It moves whenever this changes. */
  focus: Bounds | Geo;
  viewport: Bounds | undefined;
  onViewportChange: (viewport: Bounds, pannedByUser: boolean) => void;
  onMarkerPress: (members: Marker[]) => void;
  /** Set once the user has panned well away from the search's centre. */
  searchHere: (() => void) | undefined;
  recentre: () => void;
}

/** The camera of the Job Map, and what taps and pans on it mean. A selection hides the viewport's lowest `hiddenShare`. */
export function useSearchMap(centre: Centre | undefined, radiusKm: number, hiddenShare: number): SearchMap {
  const { lat, lng } = centre?.geo ?? {};
  const area = useMemo(
    () => (lat === undefined || lng === undefined ? GERMANY : boundsAround([{ lat, lng }], radiusKm)),
    [lat, lng, radiusKm]
  );
  const [camera, setCamera] = useState({ area, focus: area as Bounds | Geo, panned: false });
  const [viewport, setViewport] = useState<Bounds>();
  const seen = useRef(area);

  if (camera.area !== area) {
    // "Search this area" leaves the camera where the user put it.
    const stay = centre?.source === 'map' && camera.panned;
    setCamera({ area, focus: stay ? camera.focus : area, panned: false });
  }

  const onViewportChange = useCallback((next: Bounds, pannedByUser: boolean) => {
    seen.current = next;
    setViewport(next);
    if (pannedByUser) setCamera((current) => ({ ...current, panned: true }));
  }, []);

  const onMarkerPress = useCallback(
    (members: Marker[]) => {
      const outcome = tapOutcome(members, seen.current);
      const zooms = 'zoomTo' in outcome;
      if (!zooms) useMapFocus.setState({ stack: null, selected: null, ...outcome });
      const focus = zooms
        ? outcome.zoomTo
        : panToUncover(middleOf(boundsAround(members, 0)), seen.current, hiddenShare);
      if (focus) setCamera((current) => ({ ...current, focus }));
    },
    [hiddenShare]
  );

  const middle: Geo | undefined = viewport && middleOf(viewport);
  const away =
    middle &&
    viewport &&
    (!centre || distanceKm(middle, centre.geo) > Math.min(radiusKm / 4, diagonalKm(viewport) / 4));
  return {
    focus: camera.focus,
    viewport,
    onViewportChange,
    onMarkerPress,
    searchHere:
      camera.panned && away ? () => chooseCentre({ geo: coarse(middle), label: '', source: 'map' }) : undefined,
    recentre: () => setCamera({ area, focus: [...area], panned: false }),
  };
}
