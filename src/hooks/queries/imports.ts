import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFound } from '../../api/errors';
import {
  addImportPlaces,
  createImport,
  deleteUnlocatedPlace,
  listImports,
  listUnlocatedPlaces,
  locatePlace,
  previewImport,
  undoImport,
  type ImportCandidate,
  type ImportCreation,
  type ImportPreview,
  type ImportUpload,
  type PlaceLocation,
} from '../../api/generated';
import { buildUploadOptions } from '../../api/uploads';
import { MAX_FILE_NAME_LENGTH } from '../../config/limits';
import { definePagedQuery, defineQuery } from '../../data/resources';
import type { PickedDocument } from '../../native/documents';
import { useNative } from '../../native/NativeCapabilities';
import { getId, usePagedResource, useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

/** Allows for uploading 32 MiB on a slow network, and for parsing. */
const PREVIEW_TIMEOUT_MS = 300_000;
const BULK_WRITE_TIMEOUT_MS = 60_000;
const CHANGES = [{ type: 'imports' }, { type: 'own_places' }] as const;

export type ImportFile = PickedDocument & {
  id: string;
  options: Pick<ImportUpload, 'columnRoles' | 'dateOrder'>;
};

export type ImportBatch = { places: ImportCandidate[]; placeCount: number };

function shortenFileName(name: string): string {
  return [...name].slice(-MAX_FILE_NAME_LENGTH).join('');
}

function combinePreviews(results: UseQueryResult<ImportPreview>[]) {
  return {
    previews: results.map(({ data }) => data),
    states: results.map(({ error, refetch }) => ({ error, refetch })),
  };
}

/** Uploads each file once per set of options. The results are in the order of `files`. */
export function useImportPreviews(
  files: readonly ImportFile[],
  onProgress: (fileId: string, fraction: number) => void,
) {
  const { files: fileStore } = useNative();
  return useQueries({
    queries: files.map(({ id, uri, name, options }) => ({
      ...defineQuery({
        type: 'imports',
        id,
        name: 'preview',
        parameters: options,
        refresh: 'manual',
        gcTimeMs: 0,
        request: async signal =>
          previewImport({
            ...buildUploadOptions(
              {
                ...options,
                fileName: shortenFileName(name),
                file: await fileStore.createUploadPart(uri!),
              },
              fraction => onProgress(id, fraction),
            ),
            timeout: PREVIEW_TIMEOUT_MS,
            signal,
          }),
      }),
      enabled: uri !== null,
      // A refetch would upload a refused file again.
      retryOnMount: false,
      refetchOnWindowFocus: false,
    })),
    combine: combinePreviews,
  });
}

type Confirmation = ImportCreation & {
  batches: ImportBatch[];
  onBatchSent(placeCount: number): void;
};

/** Safe to repeat with the same `id`: the server skips what it has already stored. */
export function useConfirmImport() {
  return useResourceMutation({
    async request({ id, fileNames, batches, onBatchSent }: Confirmation) {
      let { data } = await createImport({
        body: { id, fileNames: fileNames.map(shortenFileName) },
      });
      for (const { places, placeCount } of batches) {
        ({ data } = await addImportPlaces({
          path: { import_id: id },
          body: { places },
          timeout: BULK_WRITE_TIMEOUT_MS,
        }));
        onBatchSent(placeCount);
      }
      return { data };
    },
    changes: [...CHANGES],
    handledErrors: 'all',
  });
}

export function useImports() {
  return usePagedResource(
    definePagedQuery({
      type: 'imports',
      name: 'history',
      refresh: 'event',
      request: (cursor, signal) =>
        listImports({ query: { cursor, limit: 5 }, signal }),
    }),
    getId,
  );
}

/** A 404 counts as success: a retry after a lost response finds nothing to delete. */
async function sendDeletion(request: Promise<unknown>) {
  await request.catch(ignoreNotFound);
  return { data: null };
}

export function useUndoImport() {
  return useResourceMutation({
    request: (id: string) =>
      sendDeletion(
        undoImport({ path: { import_id: id }, timeout: BULK_WRITE_TIMEOUT_MS }),
      ),
    changes: [...CHANGES],
  });
}

export function useUnlocatedPlaces() {
  return usePagedResource(
    definePagedQuery({
      type: 'imports',
      name: 'unlocated',
      refresh: 'event',
      isStored: true,
      request: (cursor, signal) =>
        listUnlocatedPlaces({ query: { cursor }, signal }),
    }),
    getId,
  );
}

export function useUnlocatedCount(): number {
  const query = useResource(
    defineQuery({
      type: 'imports',
      name: 'unlocatedCount',
      refresh: 'event',
      isStored: true,
      request: signal => listUnlocatedPlaces({ query: { limit: 1 }, signal }),
    }),
  );
  return query.data?.totalCount ?? 0;
}

export function useLocatePlace() {
  return useResourceMutation({
    request: ({ id, location }: { id: string; location: PlaceLocation }) =>
      locatePlace({ path: { unlocated_id: id }, body: location }),
    changes: ({ id }) => [{ type: 'imports' }, { type: 'own_places', id }],
  });
}

export function useDeleteUnlocatedPlace() {
  return useResourceMutation({
    request: (id: string) =>
      sendDeletion(deleteUnlocatedPlace({ path: { unlocated_id: id } })),
    changes: [{ type: 'imports' }],
  });
}
