import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection, LineString, Point } from 'geojson';
import type { Camera } from './camera';

export type Shapes = FeatureCollection<LineString | Point>;

export type OverlayLayer = (LineLayerSpecification | CircleLayerSpecification) & {
  /** Puts it just under a layer of an earlier overlay, and not on top. */
  beforeId?: string;
};

/** A source and its layers. A canvas reads `layers` once, and sends `shapes` when it is a new object. */
export interface Overlay {
  id: string;
  shapes: Shapes;
  layers: OverlayLayer[];
}

/** All that a canvas draws. */
export interface MapScene {
  /** Read once: another ground gets another canvas. */
  ground: StyleSpecification;
  /** From the bottom up. */
  overlays: readonly Overlay[];
  camera: Camera;
}
