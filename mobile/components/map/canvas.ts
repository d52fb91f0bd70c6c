import type { Geo, Marker } from '@nahstelle/contract';
import type { Bounds } from '@/utils/bounds';

/** What the phone's and the browser's search map both take. They draw and report; they decide nothing. */
export interface MapCanvasProps {
  markers: Marker[];
  circle: { centre: Geo; radiusKm: number } | undefined;
  /** An area to fit, or a point to move to without zooming. The first is always an area. */
  focus: Bounds | Geo;
  /** How much of the map's top and bottom edge lies under controls. */
  covered: { top: number; bottom: number };
  /** The viewport is the part that is not covered. */
  onViewportChange: (viewport: Bounds, pannedByUser: boolean) => void;
  onMarkerPress: (members: Marker[]) => void;
  onBackgroundPress: () => void;
}

export interface PinCanvasProps {
  pins: Geo[];
  focus: Bounds;
  /** Makes the map movable, and the pin draggable. */
  onPinMove?: (geo: Geo) => void;
}

export const MAX_ZOOM = 17;
/** Markers closer than this many points merge. */
export const CLUSTER_RADIUS = 46;
export const MARKER_SIZE = 56;
