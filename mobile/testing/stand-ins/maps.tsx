import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** A camera with no picture. Like Google's view, it reports the end of every move. */
export default function MapView({ ref, children, initialRegion, onMapReady, onRegionChangeComplete, ...props }: any) {
  const [camera, setCamera] = useState({ region: initialRegion, isGesture: false });
  useImperativeHandle(ref, () => ({ animateToRegion: (region: object) => setCamera({ region, isGesture: false }) }));
  const reportReady = useEffectEvent(() => onMapReady?.());
  const reportMove = useEffectEvent(() => onRegionChangeComplete?.(camera.region, { isGesture: camera.isGesture }));
  useEffect(() => void reportReady(), []);
  useEffect(() => void reportMove(), [camera]);
  return (
    <View
      {...props}
      testID="map"
      region={camera.region}
      onPan={(region: object) => setCamera({ region, isGesture: true })}
    >
      {children}
    </View>
  );
}

export const Marker = jest.fn(function Marker({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ redraw() {} }));
  return <Pressable {...props} testID="marker" />;
});

export const Circle = (props: object) => <View {...props} testID="circle" />;
