import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PlanSummary } from '../../api/generated';
import { ListRow } from '../common/ListRow';
import { StopThumbnail } from './StopThumbnail';
import { joinDetails } from '../../utils/text';
import { formatPlanTitle } from './planTitle';

type Props = { plan: PlanSummary };

export function PlanRow({ plan }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stopTitles = [], stopCount } = plan;
  const titles = stopTitles.join(', ');
  const count = stopCount - stopTitles.length;
  const details = joinDetails(
    t('plans.stopCount', { count: stopCount }),
    plan.isEdited ? t('search.planRow.edited') : null,
    plan.listId
      ? t('plans.shared')
      : t('search.chips.words', { text: plan.request }),
  );
  const stops =
    count > 0 ? t('search.planRow.moreStops', { titles, count }) : titles;
  return (
    <ListRow
      title={formatPlanTitle(plan)}
      subtitle={titles ? `${details}\n${stops}` : details}
      leading={<StopThumbnail place={plan} />}
      hasChevron
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
    />
  );
}
