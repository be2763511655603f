import { Camera, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native';
import { memo, useState } from 'react';
import type { MapScene, Overlay } from '@/features/map/scene';

export default function MapCanvas({ ground, overlays, camera }: MapScene) {
  // Given an object, the library would serialise the whole style again at every fix.
  const [styleJson] = useState(() => JSON.stringify(ground));
  const view = { center: [camera.lon, camera.lat] as [number, number], zoom: camera.zoom };
  return (
    <Map
      mapStyle={styleJson}
      // A surface view would ignore the rounded corners and the sliding page around it.
      androidView="texture"
      dragPan={false}
      touchZoom={false}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
    >
      <Camera initialViewState={view} {...view} duration={0} />
      {overlays.map((overlay) => (
        <Source key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}

const Source = memo(
  function Source({ id, shapes, layers }: Overlay) {
    return (
      <GeoJSONSource id={id} data={shapes}>
        {layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    );
  },
  (before, after) => before.shapes === after.shapes,
);
