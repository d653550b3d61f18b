import { useEffect, useState } from 'react';

import type { ImportSummary } from '../../api/generated';
import { useNative } from '../../native/NativeCapabilities';
import { ImportResult } from './components/ImportResult';
import { ImportReview } from './components/ImportReview';
import { ImportStart } from './components/ImportStart';
import { clearDraft, useImportDraft } from './importDraft';
import type { Review } from './review';

type Result = { summary: ImportSummary; places: Review['ready'] };

export function ImportScreen() {
  const { files } = useNative();
  const hasFiles = useImportDraft(draft => draft.files.length > 0);
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const unsubscribe = useImportDraft.subscribe((draft, previous) => {
      for (const { uri } of previous.files) {
        if (uri && !draft.files.some(file => file.uri === uri)) {
          files.deleteTemporaryFile(uri).catch(() => {});
        }
      }
    });
    return () => {
      clearDraft();
      unsubscribe();
    };
  }, [files]);

  if (result) {
    return <ImportResult {...result} onUndone={() => setResult(null)} />;
  }
  return hasFiles ? (
    <ImportReview
      onImported={(summary, places) => {
        setResult({ summary, places });
        clearDraft();
      }}
    />
  ) : (
    <ImportStart />
  );
}
