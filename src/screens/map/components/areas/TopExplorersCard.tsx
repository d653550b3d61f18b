export function TopExplorersCard() {
  return null;
}
