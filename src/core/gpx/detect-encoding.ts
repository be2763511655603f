import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** A GPX file has its names near the start. */
const SAMPLE_BYTES = 32_768;
const REPLACEMENT_CHARACTER = '\ufffd';
const VALID_NON_ASCII_CHARACTER = /[\u0080-\ufffc]/;

/**
 * An editor that saves a file in another encoding leaves the XML declaration unchanged, so the
 * bytes override a declaration that they contradict.
 */
export function detectEncoding(bytes: Uint8Array): string {
  // Without a byte-order mark, UTF-16 shows in the zero half of the first character.
  if (bytes[0] === 0) return 'UTF-16BE';
  if (bytes[1] === 0) return 'UTF-16LE';

  const declaredEncoding = getEncoding(bytes, { defaultEncoding: 'UTF-8' });
  // The Encoding Standard gives this name to the encodings that it has no decoder for.
  if (declaredEncoding === 'replacement') return 'UTF-8';

  const sample = new TextDecoder().decode(bytes.subarray(0, SAMPLE_BYTES), { stream: true });
  const hasValidUtf8 = VALID_NON_ASCII_CHARACTER.test(sample);
  const hasInvalidUtf8 = sample.includes(REPLACEMENT_CHARACTER);
  if (hasValidUtf8 && !hasInvalidUtf8) return 'UTF-8';
  if (hasInvalidUtf8 && !hasValidUtf8 && declaredEncoding === 'UTF-8') return 'windows-1252';
  return declaredEncoding;
}
