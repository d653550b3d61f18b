import type { AreaStandings } from '../../api/generated';
import type { ColorName } from '../../styles/tokens';
import type { IconName } from '../common/Icon';

export type StandingKind = keyof AreaStandings;

export const STANDING_APPEARANCES: Record<
  StandingKind,
  { icon: IconName; tone: ColorName }
> = {
  owned: { icon: 'flag', tone: 'accent' },
  withinReach: { icon: 'camera', tone: 'brand' },
  atRisk: { icon: 'alert-circle', tone: 'danger' },
};
