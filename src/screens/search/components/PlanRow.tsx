import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PlanSummary } from '../../../api/generated';
import { ListRow } from '../../../components/common/ListRow';
import { StopThumbnail } from '../../../components/plan/StopThumbnail';
import { joinDetails } from '../../../utils/text';

type Props = { plan: PlanSummary };

export function PlanRow({ plan }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('plans.title', { count: plan.dayCount, city: plan.cityName })}
      subtitle={joinDetails(
        t('plans.stopCount', { count: plan.stopCount }),
        t('search.chips.words', { text: plan.request }),
      )}
      leading={<StopThumbnail place={plan} />}
      hasChevron
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
    />
  );
}
