import { LocationPromptScreen } from '../../screens/auth/LocationPromptScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { UsernameScreen } from '../../screens/auth/UsernameScreen';
import { VerifyCodeScreen } from '../../screens/auth/VerifyCodeScreen';
import { FollowPeopleScreen } from '../../screens/onboarding/FollowPeopleScreen';
import { TourScreen } from '../../screens/onboarding/TourScreen';
import { createStepGuard } from '../sessionGuards';

export const signInScreens = {
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
};

/** The account stores its step, so onboarding resumes there after a restart. */
export const onboardingScreens = {
  Username: { screen: UsernameScreen, if: createStepGuard('username') },
  LocationPrompt: {
    screen: LocationPromptScreen,
    if: createStepGuard('location'),
  },
  FollowPeople: { screen: FollowPeopleScreen, if: createStepGuard('people') },
  Tour: { screen: TourScreen, if: createStepGuard('tour') },
};
