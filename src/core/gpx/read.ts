import { Parser } from 'saxen';
import type { Sliced } from '../slices';
import { createGpxCollector, type GpxContents } from './read-elements';
import { readXmlPieces } from './read-xml';

const NOT_GPX = 'It is not a GPX file. Export the route from your planner as GPX.';
const CUT_OFF = 'The file is cut off before its end. Download it again.';

// saxen walks a tag letter by letter, and goes over unfinished markup again with each new piece.
const ENDLESS_TAG = /^<(?!!--|!\[)[^>]{50000}/;
const MAX_UNFINISHED_LENGTH = 500_000;

/** A file that holds no route. Its message is the cause, in words for the rider. */
export class NoRouteError extends Error {}

export const NO_ROUTE_TITLE = 'No route found in this file.';

export function* readGpx(bytes: Uint8Array): Sliced<GpxContents> {
  if (bytes.length === 0) throw new NoRouteError('The file is empty. Download it again.');

  const { contents, open, close, addText, addLiteralText } = createGpxCollector();
  let depth = 0;
  let isGpx = false;
  let atEnd = false;
  let unfinishedLength = 0;

  function refuse(markup: string) {
    if (!isGpx) throw new NoRouteError(NOT_GPX);
    // What follows a whole GPX document does it no harm.
    if (depth === 0) return;
    const damaged = `The file is damaged at “${markup.slice(0, 40)}”. Export it again.`;
    throw new NoRouteError(atEnd ? CUT_OFF : damaged);
  }

  const parser = new Parser()
    .on('openTag', (tag, getAttributes) => {
      const colon = tag.indexOf(':');
      const name = colon < 0 ? tag : tag.slice(colon + 1);
      if (depth === 0 && name !== 'gpx') return refuse(tag);
      isGpx = true;
      unfinishedLength = 0;
      open(name, ++depth, getAttributes);
    })
    .on('closeTag', () => {
      unfinishedLength = 0;
      if (depth > 0) close(depth--);
    })
    .on('comment', () => (unfinishedLength = 0))
    .on('text', addText)
    .on('cdata', addLiteralText)
    .on('error', (_, getContext) => refuse(getContext().data ?? ''));

  for (const { xml, share } of readXmlPieces(bytes)) {
    if (unfinishedLength > MAX_UNFINISHED_LENGTH || ENDLESS_TAG.test(xml)) {
      refuse(xml);
      break;
    }
    unfinishedLength += xml.length;
    parser.write(xml);
    yield share;
  }
  atEnd = true;
  parser.end();
  if (!isGpx) throw new NoRouteError(NOT_GPX);
  return contents;
}
