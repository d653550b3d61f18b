/** Files are stored by name, because the app's directory moves when iOS updates the app. */
export type FileStore = {
  /** Moves a temporary file into durable storage. */
  storeFile(temporaryUri: string, name: string): Promise<void>;
  getUri(name: string): string;
  hasFile(name: string): Promise<boolean>;
  deleteFile(name: string): Promise<void>;
  /** Does nothing if `storeFile` has moved the file. Temporary files are also deleted at launch. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Includes temporary files. */
  deleteAllFiles(): Promise<void>;
  /** The value that this platform's `FormData` accepts for the file at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Streams a response to a temporary file and returns its URI, with the HTTP status. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    name: string,
  ): Promise<{ uri: string; status: number }>;
};

/** Each method resolves to a temporary URI, or to null if the user cancels. */
export type PhotoLibrary = {
  /** The original bytes, with their EXIF position. */
  pickOriginal(): Promise<string | null>;
  /** A downscaled copy. */
  pickAvatar(): Promise<string | null>;
};
