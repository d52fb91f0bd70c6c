import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useHasSelection } from '@/stores/mapFocus';
import { Results } from './Results';
import { Selection } from './Selection';

/** The results, and over them whatever was tapped on the map. The results keep their scroll position meanwhile. */
export function ResultsPane(props: ComponentProps<typeof Results>): ReactNode {
  const { colors } = useTheme();
  const selecting = useHasSelection();
  return (
    <View style={{ flex: 1 }}>
      {/* A bottom sheet follows one scroll view only, so there the two take turns. */}
      {!(selecting && props.ScrollComponent) && (
        <View style={{ flex: 1, display: selecting ? 'none' : 'flex' }}>
          <Results {...props} />
        </View>
      )}
      {selecting && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
          <Selection query={props.query} ScrollComponent={props.ScrollComponent} />
        </View>
      )}
    </View>
  );
}
