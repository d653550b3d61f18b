import type { ComponentProps } from 'react';

import { QueryFallback } from '../common/QueryFallback';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type Props = ComponentProps<typeof QueryFallback> & { title?: string };

/** A whole screen for a query that has no data yet. */
export function FallbackScreen({ title, ...props }: Props) {
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryFallback {...props} />
      </ScrollBody>
    </Screen>
  );
}
