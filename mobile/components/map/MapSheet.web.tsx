import { lazy, Suspense, type ReactNode } from 'react';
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

const DraggableSheet = lazy(() =>
  import('./ResultsSheet').then(
    ({ ResultsSheet }) => ({ default: ResultsSheet }),
    () => ({ default: FixedSheet })
  )
);

/** The gesture and animation libraries are a quarter of the app's script, so the map does not wait for them. */
export function MapSheet(props: ResultsSheetProps): ReactNode {
  return (
    <Suspense fallback={<FixedSheet {...props} />}>
      <DraggableSheet {...props} />
    </Suspense>
  );
}
