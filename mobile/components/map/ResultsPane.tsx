import { useDeferredValue, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Layer } from '@/components/ui/Layout';
import { useHasSelection } from '@/stores/mapFocus';
import { Results } from './Results';
import { Selection } from './Selection';

/** The results, and over them whatever was tapped on the map. The results keep their scroll position meanwhile. */
export function ResultsPane(props: ComponentProps<typeof Results>): ReactNode {
  const selecting = useHasSelection();
  // A selection's heading shows at once; exchanging the lists takes longer.
  const listed = useDeferredValue(selecting) && selecting;
  return (
    <View style={{ flex: 1 }}>
      {/* A bottom sheet follows one scroll view only, so there the two take turns. */}
      {!(listed && props.ScrollComponent) && (
        <Layer hidden={selecting}>
          <Results {...props} />
        </Layer>
      )}
      {selecting && <Selection listed={listed} query={props.query} ScrollComponent={props.ScrollComponent} />}
    </View>
  );
}
