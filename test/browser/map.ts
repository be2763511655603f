import type { Shapes } from '@/features/map/scene';
import type { MapElement } from '@dev/views/map-canvas';
import type { App } from './app';

type Drawing = 'trace' | 'route' | 'waypoints' | 'grid';

const visibleMap = (app: App) => app.screen.locator('[data-map]').filter({ visible: true });

/** The coordinates of each shape that MapLibre has rendered within the map that is showing. */
function renderedShapes(app: App, drawing: Drawing): Promise<number[][][]> {
  return visibleMap(app).evaluate(async ({ map }: MapElement, name) => {
    const shapes = new Map<string, number[][]>();
    for (const { source, id } of map?.queryRenderedFeatures() ?? []) {
      if (!source.startsWith(name)) continue;
      const { data } = map!.getSource(source)!.serialize() as { data: Shapes };
      const { geometry } = data.features[Number(id)]!;
      const points = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
      shapes.set(`${source} ${id}`, points);
    }
    return [...shapes.values()];
  }, drawing);
}

/** How many dots or unbroken lines are in view. The map draws in its own time, so poll it. */
export async function countDrawn(app: App, drawing: Drawing): Promise<number> {
  const shapes = await renderedShapes(app, drawing);
  const continuesAnother = (shape: number[][]) =>
    shapes.some((other) => other !== shape && String(other.at(-1)) === String(shape[0]));
  return shapes.filter((shape) => !continuesAnother(shape)).length;
}

export function mapCamera(app: App) {
  return visibleMap(app).evaluate(
    ({ map }: MapElement) =>
      map && { lat: map.getCenter().lat, lon: map.getCenter().lng, zoom: map.getZoom() },
  );
}
