import { useTranslation } from 'react-i18next';

import type { RankingRow } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** A row's name, and its control's props. An anonymous row opens nothing. */
export function useRankingEntry(
  { rank, user, score }: RankingRow,
  unit: string,
) {
  const { t } = useTranslation();
  const { openProfile } = useOpenScreen();
  const isViewer = user?.id === useAccount().id;
  const otherName = user ? `@${user.username}` : t('rankings.anonymous');
  const name = isViewer ? t('common.you') : otherName;
  const rankLabel = rank
    ? t('rankings.rank', { rank })
    : t('rankings.unranked');

  return {
    isViewer,
    name,
    controlProps: {
      label: `${rankLabel}, ${name}, ${score} ${unit}`,
      disabled: !user,
      onPress: () => user && openProfile(user.id),
    },
  };
}
