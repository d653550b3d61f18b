export function MyMapPanel() {
  return null;
}
