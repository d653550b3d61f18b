import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/buttons';
import { ProblemResponse } from '../../../test/fakeApi';
import { buildImportPreview } from '../../../test/importFactories';
import { renderScreen } from '../../../test/render';
import type { PickedDocument } from '../../native/documents';
import { ImportScreen } from './ImportScreen';

const FILE = { name: 'Trip.csv', uri: 'file:///trip' };
const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

async function pickFile(preview: unknown, file: PickedDocument = FILE) {
  const result = renderScreen(<ImportScreen />, {
    responses: {
      'GET /imports': EMPTY_PAGE,
      'GET /unlocated-places': EMPTY_PAGE,
      'POST /imports/preview': preview,
    },
    native: { documents: { pickDocuments: async () => [file] } },
  });
  await pressButton('Choose files');
  return result;
}

test('a refused file names its cause', async () => {
  await pickFile(new ProblemResponse(422, 'import_columns_missing'));

  expect(await screen.findByText(/Add a first row with Name/)).toBeTruthy();
  expect(
    screen.getByRole('button', { name: 'Nothing to import' }),
  ).toBeDisabled();
});

test('an oversized file is refused without an upload', async () => {
  const { requests } = await pickFile({}, { name: 'Takeout.zip', uri: null });

  expect(await screen.findByText(/over 32 MB/)).toBeTruthy();
  expect(requests.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});

test('what is left out is counted', async () => {
  await pickFile(
    buildImportPreview({ warnings: [{ code: 'shape_skipped', count: 2 }] }),
  );

  expect(await screen.findByText(/2 tracks or shapes skipped/)).toBeTruthy();
});

test('an import over the account limit cannot start', async () => {
  await pickFile(buildImportPreview({ remainingCount: 0 }));

  expect(await screen.findByText(/room for 0 more/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Import 1 place' })).toBeDisabled();
});

test('removing a file deletes its temporary copy', async () => {
  const { native } = await pickFile(buildImportPreview());

  await pressButton('Remove Trip.csv');

  await waitFor(() =>
    expect(native.files.deleteTemporaryFile).toHaveBeenCalledWith(FILE.uri),
  );
});
