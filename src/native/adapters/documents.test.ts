import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocuments } from './documents';

jest.mock('./temporaryFiles', () => ({
  moveToTemporaryDirectory: async (uri: string) => `${uri}-moved`,
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///copy' },
  ]),
}));

test('only the files within the size limit are copied', async () => {
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://small', name: 'Été.csv', size: null },
    { uri: 'content://large', name: 'Takeout.zip', size: 101 },
  ]);

  expect(await nativeDocuments.pickDocuments(100)).toEqual([
    { name: 'Été.csv', uri: 'file:///copy-moved' },
    { name: 'Takeout.zip', uri: null },
  ]);
  expect(keepLocalCopy).toHaveBeenCalledTimes(1);
});

test('cancelling picks nothing', async () => {
  (pick as jest.Mock).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocuments.pickDocuments(100)).toEqual([]);
});
