export function MeetupsPanel() {
  return null;
}
