export function AreaPanel() {
  return null;
}
