export function AreaCelebration() {
  return null;
}
