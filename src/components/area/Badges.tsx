import type { UserSummary } from '../../api/generated';

export function Badges(_props: { user: UserSummary }) {
  return null;
}
