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
  /** Writes the file and opens the share sheet. The file stays until the next call of either method. */
  offer(file: OutgoingFile): Promise<void>;
  /** Deletes any file that an earlier offer left. */
  deleteFiles(): Promise<void>;
}

export interface ExportPlatform {
  shareSheet: ShareSheet;
}
