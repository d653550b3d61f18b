import type { NotificationType } from '../../api/generated';
import type { ColorName } from '../../styles/tokens';

export const TYPE_APPEARANCE = {
  trending: { icon: 'flame', tone: 'accent', tint: 'accentTint' },
  weekend: { icon: 'sunny', tone: 'first', tint: 'firstTint' },
  saved_your_place: { icon: 'bookmark', tone: 'love', tint: 'loveTint' },
  note_reaction: { icon: 'happy', tone: 'first', tint: 'firstTint' },
  area_taken: { icon: 'flag', tone: 'violet', tint: 'violetTint' },
  profile_view: { icon: 'eye', tone: 'own', tint: 'ownTint' },
} as const satisfies Record<
  NotificationType,
  { icon: string; tone: ColorName; tint: ColorName }
>;
