import type { Position } from '../../../utils/geo';

export function useOpenAreaAt(): (position: Position) => void {
  return () => {};
}
