import { StateView } from '../../components/common/StateView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useUnavailableState } from './useUnavailableState';

export function LinkUnavailableScreen() {
  return (
    <Screen>
      <ScrollBody>
        <StateView {...useUnavailableState()} />
      </ScrollBody>
    </Screen>
  );
}
