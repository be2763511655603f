export interface SharedFile {
  /** A rider's text; it is made safe for a file name. */
  title: string;
  format: 'gpx' | 'fit' | 'png';
  bytes: Uint8Array;
}

export type ExportPlatform = object;
