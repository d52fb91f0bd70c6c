import type { mapPalettes } from '@/constants/theme';
import { labelWidth, TILE_PIXELS, type LayerName } from './chunks';
import type { Cutout } from './load';

export type BaseMapColors = typeof mapPalettes.light;

interface Style {
  layer: LayerName;
  fill?: keyof BaseMapColors;
  stroke?: keyof BaseMapColors;
  width?: number;
  fromZoom?: number;
  toZoom?: number;
}

/** Bottom to top. Roads, rivers and lakes are drawn only as far in as their rough outlines hold true. */
const styles: Style[] = [
  { layer: 'sea', fill: 'water' },
  { layer: 'land', fill: 'land' },
  { layer: 'towns', fill: 'town' },
  { layer: 'municipalities', stroke: 'border', width: 0.6, fromZoom: 10 },
  { layer: 'districts', stroke: 'border', width: 1.1, fromZoom: 8 },
  { layer: 'rivers', stroke: 'water', width: 1.5, toZoom: 9 },
  { layer: 'rivers', stroke: 'water', width: 5, fromZoom: 9, toZoom: 13.5 },
  { layer: 'lakes', fill: 'water', toZoom: 13.5 },
  { layer: 'roads', stroke: 'road', width: 1.6, toZoom: 13.5 },
  { layer: 'motorways', stroke: 'motorway', width: 1.2, toZoom: 9 },
  { layer: 'motorways', stroke: 'motorway', width: 2.6, fromZoom: 9, toZoom: 13.5 },
  { layer: 'states', stroke: 'stateBorder', width: 1.1 },
];

export const labelFont = (size: number): string => `${size}px Manrope-Medium, sans-serif`;

/** How much larger than its nominal size a tile shows. */
export const stretchAt = (zoom: number): number => 2 ** (zoom - Math.round(zoom));

function trace(context: CanvasRenderingContext2D, { shapes, left, top, size }: Cutout, layer: LayerName): void {
  const scale = TILE_PIXELS / size;
  const slack = 2 / scale;
  context.beginPath();
  for (const shape of shapes.get(layer) ?? []) {
    if (shape.right < left - slack || shape.left > left + size + slack) continue;
    if (shape.bottom < top - slack || shape.top > top + size + slack) continue;
    for (const path of shape.paths) {
      for (let index = 0; index < path.length; index += 2) {
        const [x, y] = [((path[index] ?? 0) - left) * scale, ((path[index + 1] ?? 0) - top) * scale];
        if (index === 0) context.moveTo(x, y);
        else context.lineTo(x, y);
      }
    }
  }
}

/** Every tile that a label touches draws it, so that it is whole across their edges. */
function paintLabels(context: CanvasRenderingContext2D, cutout: Cutout, zoom: number, colors: BaseMapColors): void {
  const scale = TILE_PIXELS / cutout.size;
  const middle = TILE_PIXELS / 2;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.lineJoin = 'round';
  context.strokeStyle = colors.halo;
  for (const [text, chunkX, chunkY, fromZoom, size, isMinor] of cutout.labels) {
    const fontSize = size / stretchAt(zoom);
    const [x, y] = [(chunkX - cutout.left) * scale, (chunkY - cutout.top) * scale];
    const width = labelWidth(text, fontSize);
    if (zoom < fromZoom || Math.abs(x - middle) > middle + width || Math.abs(y - middle) > middle + fontSize) continue;
    context.font = labelFont(fontSize);
    context.fillStyle = isMinor ? colors.minorLabel : colors.label;
    context.strokeText(text, x, y, width);
    context.fillText(text, x, y, width);
  }
}

export function paintTile(
  context: CanvasRenderingContext2D,
  cutout: Cutout,
  zoom: number,
  colors: BaseMapColors
): void {
  context.lineJoin = 'round';
  for (const { layer, fill, stroke, width = 1, fromZoom = 0, toZoom = zoom } of styles) {
    if (zoom < fromZoom || zoom > toZoom) continue;
    trace(context, cutout, layer);
    if (fill) {
      context.fillStyle = colors[fill];
      context.fill();
    }
    if (stroke) {
      context.strokeStyle = colors[stroke];
      context.lineWidth = width;
      context.stroke();
    }
  }
  paintLabels(context, cutout, zoom, colors);
}
