import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { SqlConnection, SqlValue } from '@/storage/database';

/** Begins with a control character, so that no typed text matches it. */
const BLOB_PREFIX = '\u0001blob:';

/**
 * Stores BLOBs as prefixed base64 text. The web worker of expo-sqlite 57 returns a BLOB as a view of
 * WebAssembly memory that the next row overwrites, so a query of several rows returns corrupt bytes.
 */
export function storeBlobsAsText(execute: SqlConnection): SqlConnection {
  return async (sql, params = []) => {
    const rows = await execute(sql, params.map(encodeBlob));
    return rows.map((row) => row.map(decodeBlob));
  };
}

export function encodeBlob(value: SqlValue): SqlValue {
  return value instanceof Uint8Array ? BLOB_PREFIX + toBase64(value) : value;
}

function decodeBlob(value: SqlValue): SqlValue {
  const isBlob = typeof value === 'string' && value.startsWith(BLOB_PREFIX);
  return isBlob ? fromBase64(value.slice(BLOB_PREFIX.length)) : value;
}
