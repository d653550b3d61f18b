import type { OnboardingStep } from '../api/generated';
import { useSessionStore } from '../auth/sessionStore';

export function useIsSignedOut(): boolean {
  return useSessionStore(state => state.session === null);
}

export function createStepGuard(step: OnboardingStep): () => boolean {
  return function useIsAtStep() {
    return useSessionStore(
      state => state.session?.account.onboardingStep === step,
    );
  };
}

export const useIsOnboarded = createStepGuard('done');
