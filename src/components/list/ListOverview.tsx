export function ListOverview() {
  return null;
}
