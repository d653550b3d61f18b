export function MyMapLayer() {
  return null;
}
