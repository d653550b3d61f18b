import type { UserSummary } from '../../api/generated';

export function OwnedAreasButton(_props: { user: UserSummary }) {
  return null;
}
