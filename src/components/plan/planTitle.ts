import type { PlanDetail, PlanSummary } from '../../api/generated';
import { i18n } from '../../i18n';

export function formatPlanTitle(plan: PlanDetail | PlanSummary): string {
  const count = 'days' in plan ? plan.days.length : plan.dayCount;
  return plan.name ?? i18n.t('plans.title', { count, city: plan.cityName });
}
