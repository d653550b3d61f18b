export type PickedDocument = {
  name: string;
  /** A temporary file, or null for a file over `maxSizeBytes`, which is not copied. */
  uri: string | null;
};

export type DocumentPicker = {
  /** Files of any type. Resolves to none if the user cancels. */
  pickDocuments(maxSizeBytes: number): Promise<PickedDocument[]>;
};
