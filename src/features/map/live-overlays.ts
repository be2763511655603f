import { atom, type Atom } from 'jotai/vanilla';
import type { Lines } from '@/core/geo/position';
import type { PlannedRoute } from '@/core/route/route';
import type { Theme } from '@/ui/theme';
import type { Recorder } from '../recording/recorder';
import { lineOverlay, lineShapes, waypointOverlay } from './overlays';
import type { Overlay, Shapes } from './scene';

/** A source is sent whole whenever it changes, so this bounds the most that one fix can send. */
const PIECES_PER_SOURCE = 16;
const TRACE_PT = 4;
/** Wider than the trace and its casing, so it still shows where the rider has followed it. */
const ROUTE_PT = 12;

/** The active route, and the trace over it. Most fixes change only the trace's short tail. */
export function createLiveOverlaysAtom(
  traceAtom: Recorder['traceAtom'],
  routeAtom: Atom<PlannedRoute | null>,
  colors: Theme['colors'],
): Atom<Overlay[]> {
  const traceOverlay = (id: string, shapes: Shapes) =>
    lineOverlay(id, shapes, { color: colors.accent, widthPt: TRACE_PT }, colors);

  const shapesByLastPiece = new WeakMap<Lines[number], Shapes>();
  function settledOverlay(pieces: Lines, index: number): Overlay {
    const shapes = shapesByLastPiece.get(pieces.at(-1)!) ?? lineShapes(pieces);
    shapesByLastPiece.set(pieces.at(-1)!, shapes);
    const { id, layers } = traceOverlay(`trace-${index}`, shapes);
    // Each layer lies with its like in the tail, so that no casing cuts a line.
    const stacked = layers.map((layer) => ({ ...layer, beforeId: layer.id.replace(id, 'trace') }));
    return { id, shapes, layers: stacked };
  }

  const plannedAtom = atom((get) => {
    const { lines = [], waypoints = [] } = get(routeAtom) ?? {};
    return {
      route: lineOverlay(
        'route',
        lineShapes(lines),
        { color: colors.route, widthPt: ROUTE_PT },
        colors,
      ),
      waypoints: waypointOverlay(waypoints, colors),
    };
  });
  const doneAtom = atom((get) => get(traceAtom).done);
  const settledAtom = atom((get) => {
    const done = get(doneAtom);
    return Array.from({ length: Math.ceil(done.length / PIECES_PER_SOURCE) }, (_, index) =>
      settledOverlay(done.slice(index * PIECES_PER_SOURCE, (index + 1) * PIECES_PER_SOURCE), index),
    );
  });

  return atom((get) => {
    const { route, waypoints } = get(plannedAtom);
    const tail = traceOverlay('trace', lineShapes([get(traceAtom).tail]));
    return [route, tail, waypoints, ...get(settledAtom)];
  });
}
