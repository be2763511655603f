import { TextDecoder } from '@exodus/bytes/encoding.js';
import { decode } from 'saxen';
import { detectEncoding } from './detect-encoding';

const SLICE_BYTES = 32_768;
// XML allows space around an attribute's equals sign, and saxen does not.
const SPACED_EQUALS = /(lat|lon)(?:\s+=\s*|=\s+)(?=["'])/g;
const NUMBERED_CHARACTER = /&#(\d+|x[\da-f]+);/gi;

/** An XML file's text in pieces that end between tags, each with the share of the file read. */
export function* readXmlPieces(bytes: Uint8Array): Generator<{ xml: string; share: number }> {
  const decoder = new TextDecoder(detectEncoding(bytes));
  let held = '';
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const end = Math.min(start + SLICE_BYTES, bytes.length);
    const stream = end < bytes.length;
    const text = decoder.decode(bytes.subarray(start, end), { stream });
    const cut = stream ? text.lastIndexOf('<') : text.length;
    const xml = cut < 0 ? '' : held + text.slice(0, cut);
    held = cut < 0 ? held + text : text.slice(cut);
    yield { xml: xml.replace(SPACED_EQUALS, '$1='), share: end / bytes.length };
  }
}

/** Resolves XML's own entities. Those that a file declares for itself stay as they are written. */
export function unescapeXml(text: string): string {
  // saxen cuts a numbered character to 16 bits, which garbles emoji.
  const withEmoji = text.replace(NUMBERED_CHARACTER, (reference, digits: string) => {
    const code = Number(`0${digits}`);
    return code > 0xffff && code <= 0x10ffff ? String.fromCodePoint(code) : reference;
  });
  return decode(withEmoji);
}
