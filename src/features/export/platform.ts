export interface SharedFile {
  /** A rider's text; it is made safe for a file name. */
  title: string;
  format: 'gpx' | 'fit' | 'png';
  bytes: Uint8Array;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  pieces: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export interface ShareSheet {
  /** Writes the file and offers it. Resolves when the sheet closes, whatever the rider chose. */
  offer(file: OutgoingFile): Promise<void>;
  /** Deletes any file that an earlier offer left. */
  deleteFiles(): Promise<void>;
}

export interface ExportPlatform {
  shareSheet: ShareSheet;
}
