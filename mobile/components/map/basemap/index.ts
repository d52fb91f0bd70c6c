import L from 'leaflet';
import { TILE_PIXELS } from './chunks';
import { loadCutout } from './load';
import { labelFont, paintTile, stretchAt, type BaseMapColors } from './paint';

export type { BaseMapColors } from './paint';

const ATTRIBUTION = '© GeoBasis-DE/BKG, OpenStreetMap, GeoNames';

/** Sharper tiles than this cost more than they show. */
const MAX_PIXEL_RATIO = 2;

class OutlineLayer extends L.GridLayer {
  private readonly font = document.fonts.load(labelFont(12)).catch(() => []);
  private readonly shown = new Map<HTMLElement, () => Promise<void>>();
  private readonly map: L.Map;
  private readonly colors: BaseMapColors;

  constructor(map: L.Map, colors: BaseMapColors) {
    super({ attribution: ATTRIBUTION, tileSize: TILE_PIXELS, updateWhenZooming: false, updateWhenIdle: false });
    this.map = map;
    this.colors = colors;
    this.on('tileunload', ({ tile }) => this.shown.delete(tile));
  }

  /** Between whole zoom levels Leaflet stretches its tiles. Painted again, their names keep their size and edge. */
  repaint(): void {
    for (const paint of this.shown.values()) paint().catch(() => undefined);
  }

  protected override createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    const paint = (): Promise<void> => this.paint(canvas, tile);
    this.shown.set(canvas, paint);
    paint().then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas)
    );
    return canvas;
  }

  private async paint(canvas: HTMLCanvasElement, tile: L.Coords): Promise<void> {
    const [cutout] = await Promise.all([loadCutout(tile), this.font]);
    // A task for each tile, so that a whole screen of them does not hold up a gesture.
    await new Promise((resolve) => setTimeout(resolve));
    const zoom = this.map.getZoom();
    const context = canvas.isConnected && canvas.getContext('2d');
    if (!context || Math.round(zoom) !== tile.z || canvas.dataset.zoom === String(zoom)) return;
    canvas.dataset.zoom = String(zoom);
    const ratio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO) * stretchAt(zoom);
    canvas.width = canvas.height = Math.round(TILE_PIXELS * ratio);
    context.scale(canvas.width / TILE_PIXELS, canvas.width / TILE_PIXELS);
    context.fillStyle = this.colors.outside;
    context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
    if (cutout) paintTile(context, cutout, zoom, this.colors);
  }
}

/** Draws the bundled outline map under everything else, and returns the function that removes it. */
export function addBaseMap(map: L.Map, colors: BaseMapColors): () => void {
  const layer = new OutlineLayer(map, colors).addTo(map);
  map.on('zoomend', layer.repaint, layer);
  const retry = (): void => void layer.redraw();
  window.addEventListener('online', retry);
  return () => {
    window.removeEventListener('online', retry);
    map.off('zoomend', layer.repaint, layer);
    layer.remove();
  };
}
