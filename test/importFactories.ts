import type { ImportPreview, PreviewPlace } from '../src/api/generated';

export function buildPreviewPlace(
  overrides: Partial<PreviewPlace> = {},
): PreviewPlace {
  return {
    fingerprint: 'fingerprint-1',
    title: 'Café Blu',
    lat: 43.77,
    lng: 11.25,
    isApproximate: false,
    category: 'cafe',
    privateNote: '',
    createdAt: null,
    cityName: 'Florence',
    isDuplicate: false,
    ...overrides,
  };
}

export function buildImportPreview(
  overrides: Partial<ImportPreview> = {},
): ImportPreview {
  return {
    places: [buildPreviewPlace()],
    warnings: [],
    columns: [],
    remainingCount: 10_000,
    ...overrides,
  };
}
