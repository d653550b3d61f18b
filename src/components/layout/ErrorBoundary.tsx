import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../common/StateView';
import { Screen } from './Screen';

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon="construct"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}

type Props = { children: ReactNode };
type State = { hasCrashed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render() {
    if (this.state.hasCrashed) {
      return (
        <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
      );
    }
    return this.props.children;
  }
}
