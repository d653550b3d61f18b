import { v4 as createUuid } from 'uuid';

import type { PlaceLocation } from '../../api/generated';
import type { ImportFile } from '../../hooks/queries/imports';
import type { PickedDocument } from '../../native/documents';
import { createAccountStore } from '../../stores/accountStores';

type ImportDraft = {
  files: ImportFile[];
  /** What "Place now" has set, by fingerprint. */
  locations: Record<string, PlaceLocation>;
  /** From 0 to 1, by file id. */
  uploadFractions: Record<string, number>;
};

const EMPTY_DRAFT: ImportDraft = {
  files: [],
  locations: {},
  uploadFractions: {},
};

/** The import under review, which its screens share. */
export const useImportDraft = createAccountStore(EMPTY_DRAFT);

export function addDraftFiles(documents: PickedDocument[]): void {
  useImportDraft.setState(({ files }) => ({
    files: [
      ...files,
      ...documents.map(document => ({
        ...document,
        id: createUuid(),
        options: {},
      })),
    ],
  }));
}

export function removeDraftFile(fileId: string): void {
  useImportDraft.setState(({ files }) => ({
    files: files.filter(file => file.id !== fileId),
  }));
}

export function setDraftFileOptions(
  fileId: string,
  options: ImportFile['options'],
): void {
  useImportDraft.setState(({ files }) => ({
    files: files.map(file =>
      file.id === fileId ? { ...file, options } : file,
    ),
  }));
}

export function setUploadFraction(fileId: string, fraction: number): void {
  useImportDraft.setState(({ uploadFractions }) => ({
    uploadFractions: { ...uploadFractions, [fileId]: fraction },
  }));
}

export function setDraftLocation(
  fingerprint: string,
  location: PlaceLocation,
): void {
  useImportDraft.setState(({ locations }) => ({
    locations: { ...locations, [fingerprint]: location },
  }));
}

export function clearDraft(): void {
  useImportDraft.setState(EMPTY_DRAFT);
}
