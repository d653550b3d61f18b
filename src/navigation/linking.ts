import { getStateFromPath } from '@react-navigation/native';

import { useSessionStore } from '../auth/sessionStore';
import { DEEP_LINK_PREFIX } from '../config/AppConfig';
import { i18n } from '../i18n';
import { useSignInStore } from '../stores/signIn';
import { showToast } from '../stores/toasts';
import { isUuid, parseShareToken } from '../utils/links';

const AREA_ID_PATTERN = /^\d{1,5}_\d{1,5}$/;
/** React Navigation's own path for a screen without one is the screen's name. */
const SCREEN_NAME_PATH_PATTERN = /^\/[A-Z]/;

function hasMalformedId(params: object = {}): boolean {
  return Object.entries(params).some(([name, value]) =>
    name === 'areaId'
      ? !AREA_ID_PATTERN.test(value)
      : name.endsWith('Id') && !isUuid(value),
  );
}

/** A share link that arrives before onboarding ends is stored for `usePendingLink`. */
const resolveLinkPath: typeof getStateFromPath = (path, config) => {
  const { session } = useSessionStore.getState();
  const isOnboarded = session?.account.onboardingStep === 'done';
  const token = parseShareToken(path);
  if (token && !isOnboarded) {
    useSignInStore.setState({ pendingLinkToken: token });
    return undefined;
  }
  const state = getStateFromPath(token ? `l/${token}` : path, config);
  const isMalformed = state
    ? hasMalformedId(state.routes.at(-1)?.params)
    : !SCREEN_NAME_PATH_PATTERN.test(path);
  if (!isMalformed) {
    return state;
  }
  if (isOnboarded) {
    return getStateFromPath('unavailable', config);
  }
  showToast({ kind: 'error', message: i18n.t('links.unavailableTitle') });
  return undefined;
};

// Only screens with a `linking` path open from a link, always on top of the tabs.
export const LINKING = {
  enabled: true,
  // The system hands over HTTPS links only for the host that the native project names.
  prefixes: [DEEP_LINK_PREFIX, 'https://*'],
  config: { initialRouteName: 'Tabs' as const },
  getStateFromPath: resolveLinkPath,
};
