export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface Sharing {
  /** Opens the share sheet for `file`. Resolves also when the user dismisses the sheet. */
  shareFile(file: TextFile): Promise<void>;
}
