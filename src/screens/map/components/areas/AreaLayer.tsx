export function AreaLayer() {
  return null;
}
