import { useEffect, useEffectEvent, useId, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** A camera with no picture. Like Google's view, it reports the start and the end of every move. */
export default function MapView({ ref, initialRegion, ...props }: any) {
  const [camera, setCamera] = useState({ region: initialRegion, isGesture: false });
  const move = (change: object, isGesture = false): void =>
    setCamera(({ region }) => ({ region: { ...region, ...change }, isGesture }));
  useImperativeHandle(ref, () => ({
    animateToRegion: (region: object) => move(region),
    animateCamera: ({ center }: { center: object }) => move(center),
  }));
  const reportReady = useEffectEvent(() => {
    props.onLayout({ nativeEvent: { layout: { width: 390, height: 660 } } });
    props.onMapReady();
  });
  const reportMove = useEffectEvent(() => {
    props.onRegionChangeStart();
    props.onRegionChangeComplete?.(camera.region, { isGesture: camera.isGesture });
  });
  useEffect(() => reportReady(), []);
  useEffect(() => reportMove(), [camera]);
  return <View {...props} testID="map" region={camera.region} onPan={(change: object) => move(change, true)} />;
}

/** Its calls are its renders, and each time that it is put on the map it gets a new `nativeID`. */
export const Marker = jest.fn(function Marker({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ redraw() {} }));
  return <Pressable {...props} testID="marker" nativeID={useId()} />;
});

export const Circle = (props: object) => <View {...props} testID="circle" />;
