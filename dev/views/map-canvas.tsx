import {
  Map as MapLibre,
  setWorkerUrl,
  type AddLayerObject,
  type GeoJSONSource,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import type { MapScene, Overlay } from '@/features/map/scene';

setWorkerUrl('/maplibre/worker.js');

/** The Chromium tests ask the map itself what it has drawn. */
export type MapElement = HTMLDivElement & { map?: MapLibre };

export default function MapCanvas({ ground, overlays, camera }: MapScene) {
  const element = useRef<MapElement>(null);
  const [first] = useState({ ground, camera });
  const [canvas, setCanvas] = useState<{ map: MapLibre; drawn: Map<string, Overlay> }>();

  useEffect(() => {
    const container = element.current!;
    const map = new MapLibre({
      container,
      style: first.ground as StyleSpecification,
      center: first.camera,
      zoom: first.camera.zoom,
      interactive: false,
      attributionControl: false,
    });
    map.on('style.load', () => {
      container.map = map;
      setCanvas({ map, drawn: new Map() });
    });
    return () => map.remove();
  }, [first]);

  useEffect(() => {
    if (canvas) draw(canvas.map, canvas.drawn, overlays);
  }, [canvas, overlays]);

  const { lat, lon, zoom } = camera;
  useEffect(() => {
    canvas?.map.jumpTo({ center: [lon, lat], zoom });
  }, [canvas, lat, lon, zoom]);

  return <div ref={element} data-map aria-hidden style={{ position: 'absolute', inset: 0 }} />;
}

function draw(map: MapLibre, drawn: Map<string, Overlay>, overlays: readonly Overlay[]) {
  for (const { id, layers } of drawn.values()) {
    if (overlays.some((overlay) => overlay.id === id)) continue;
    for (const layer of layers) map.removeLayer(layer.id);
    map.removeSource(id);
    drawn.delete(id);
  }
  for (const overlay of overlays) {
    const { id, shapes, layers } = overlay;
    const before = drawn.get(id);
    drawn.set(id, overlay);
    if (!before) {
      map.addSource(id, { type: 'geojson', data: shapes });
      for (const { beforeId, ...layer } of layers) map.addLayer(layer as AddLayerObject, beforeId);
    } else if (before.shapes !== shapes) {
      void map.getSource<GeoJSONSource>(id)!.setData(shapes);
    }
  }
}
