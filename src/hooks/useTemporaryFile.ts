import { useEffect } from 'react';

import { useNative } from '../native/NativeCapabilities';

/** Deletes the captured or picked photo at `uri` when `uri` changes or the caller unmounts. */
export function useTemporaryFile(uri: string | undefined): void {
  const { files } = useNative();
  useEffect(
    () => () => {
      if (uri) {
        files.deleteTemporaryFile(uri);
      }
    },
    [files, uri],
  );
}
