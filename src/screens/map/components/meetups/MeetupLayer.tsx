export function MeetupLayer() {
  return null;
}
