import type { ListSummary } from '../../api/generated';
import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';

export function describeList(
  list: Pick<ListSummary, 'memberCount' | 'placeCount'>,
): string {
  return joinDetails(
    i18n.t('lists.memberCount', { count: list.memberCount }),
    i18n.t('common.placeCount', { count: list.placeCount }),
  );
}
