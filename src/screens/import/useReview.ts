import { useMemo } from 'react';

import { useImportPreviews } from '../../hooks/queries/imports';
import { setUploadFraction, useImportDraft } from './importDraft';
import { buildReview } from './review';

export function useReview() {
  const files = useImportDraft(draft => draft.files);
  const locations = useImportDraft(draft => draft.locations);
  const { previews, states } = useImportPreviews(files, setUploadFraction);
  const review = useMemo(
    () =>
      buildReview(
        previews.flatMap(preview => preview?.places ?? []),
        locations,
      ),
    [previews, locations],
  );
  return { files, previews, states, review };
}
