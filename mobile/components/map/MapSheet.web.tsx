import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { Layer } from '@/components/ui/Layout';
import { useDebounced } from '@/hooks/useDebounced';
import { useHasSelection } from '@/stores/mapFocus';
import { ResultsPane } from './ResultsPane';
import type { ResultsSheetProps } from './ResultsSheet';
import { raisedHeight, restingHeight, SheetBackground, SheetHandle } from './sheetParts';

/** The same sheet, only it cannot be dragged. */
function FixedSheet({ mapHeight, ...results }: ResultsSheetProps): ReactNode {
  const height = useHasSelection() ? raisedHeight(mapHeight) : restingHeight(mapHeight);
  return (
    <SheetBackground style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, zIndex: 2 }}>
      <SheetHandle />
      <ResultsPane {...results} sortable={false} />
    </SheetBackground>
  );
}

const DraggableSheet = lazy<ComponentType<ResultsSheetProps>>(() =>
  import('./ResultsSheet').then(
    ({ ResultsSheet }) => ({ default: ResultsSheet }),
    () => ({ default: () => null })
  )
);

const AFTER_MARKERS_MS = 1000;

/**
 * The gesture and animation libraries are a quarter of the app's script, so the map does not wait for them. The fixed
 * sheet stands in until the real one has taken its place.
 */
export function MapSheet(props: ResultsSheetProps): ReactNode {
  const wanted = useDebounced(props.enabled, AFTER_MARKERS_MS, false);
  const [settled, setSettled] = useState(false);
  return (
    <>
      {!settled && <FixedSheet {...props} />}
      <Layer hidden={!settled}>
        <Suspense>
          {(wanted || settled) && <DraggableSheet {...props} onSettle={settled ? undefined : () => setSettled(true)} />}
        </Suspense>
      </Layer>
    </>
  );
}
