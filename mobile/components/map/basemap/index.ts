import L from 'leaflet';
import { TILE_PIXELS } from './chunks';
import { loadCutout } from './load';
import { labelFont, paintTile, type BaseMapColors } from './paint';

export type { BaseMapColors } from './paint';

const ATTRIBUTION = '© GeoBasis-DE / BKG · © OpenStreetMap · GeoNames';

/** Sharper tiles than this cost more than they show. */
const MAX_PIXEL_RATIO = 2;

class OutlineLayer extends L.GridLayer {
  private readonly colors: BaseMapColors;
  private readonly font = document.fonts.load(labelFont(12)).catch(() => []);

  constructor(colors: BaseMapColors) {
    super({ attribution: ATTRIBUTION, tileSize: TILE_PIXELS, updateWhenZooming: false, updateWhenIdle: false });
    this.colors = colors;
  }

  protected override createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    this.draw(canvas, tile).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas)
    );
    return canvas;
  }

  private async draw(canvas: HTMLCanvasElement, tile: L.Coords): Promise<void> {
    const [cutout] = await Promise.all([loadCutout(tile), this.font]);
    // A task for each tile, so that a whole screen of them does not hold up a gesture.
    await new Promise((resolve) => setTimeout(resolve));
    const ratio = Math.min(Math.ceil(window.devicePixelRatio), MAX_PIXEL_RATIO);
    canvas.width = canvas.height = TILE_PIXELS * ratio;
    const context = canvas.isConnected && canvas.getContext('2d');
    if (!context) return;
    context.scale(ratio, ratio);
    context.fillStyle = this.colors.outside;
    context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
    if (cutout) paintTile(context, cutout, tile.z, this.colors);
  }
}

/** Draws the bundled outline map under everything else, and returns the function that removes it. */
export function addBaseMap(map: L.Map, colors: BaseMapColors): () => void {
  const layer = new OutlineLayer(colors).addTo(map);
  const retry = (): void => void layer.redraw();
  window.addEventListener('online', retry);
  return () => {
    window.removeEventListener('online', retry);
    layer.remove();
  };
}
