export interface ImagePicker {
  /** Resolves to the URI of the chosen picture, or null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
}

export interface JpegOptions {
  /** Upper bound of the longer side in pixels. A smaller image is not enlarged. */
  maxSide: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Encodes the picture at `uri` as an upright JPEG without metadata. Deletes the file if it is the
   * camera's or the picker's; a further call with the same `uri` and `maxSide` still succeeds.
   */
  encodeJpeg(uri: string, options: JpegOptions): Promise<Uint8Array>;
}

/** The phone's persistent copies of product images, one JPEG file for each image key. */
export interface ImageFiles {
  /** Resolves to a URI that an image view can load, or null when there is no local copy. */
  findUri(imageKey: string): Promise<string | null>;
  readBytes(imageKey: string): Promise<Uint8Array>;
  writeBytes(imageKey: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no local copy. */
  deleteFile(imageKey: string): Promise<void>;
  listKeys(): Promise<string[]>;
  /** Deletes the files that have no image key: unused pictures, interrupted writes and exports. */
  deleteTemporaryFiles(): Promise<void>;
}
