import { i18n } from '../../i18n';
import { showToast } from '../../stores/toasts';

/** For a link, a route or a share that no installed app accepts. */
export function showOpenFailure(): void {
  showToast({ kind: 'error', message: i18n.t('place.openFailed') });
}
