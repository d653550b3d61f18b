import type { Position } from '../../utils/geo';

export function TakeoverHint(_props: { position: Position }) {
  return null;
}
