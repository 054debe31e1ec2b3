export type CollectionErrorCode = 'notFound' | 'barcodeTaken' | 'tagNameTaken';

/** An edit that the current collection does not allow. Nothing was written. */
export class CollectionError extends Error {
  readonly code: CollectionErrorCode;

  constructor(code: CollectionErrorCode, message: string) {
    super(message);
    this.name = 'CollectionError';
    this.code = code;
  }
}
