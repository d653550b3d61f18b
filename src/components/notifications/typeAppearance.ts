import type { NotificationType } from '../../api/generated';
import type { ColorName } from '../../styles/tokens';

export const TYPE_APPEARANCE = {
  trending: { icon: 'flame', tone: 'accent', tint: 'accentTint' },
  weekend: { icon: 'sunny', tone: 'first', tint: 'firstTint' },
  saved_your_place: { icon: 'bookmark', tone: 'love', tint: 'loveTint' },
  note_reaction: { icon: 'happy', tone: 'first', tint: 'firstTint' },
  area_taken: { icon: 'flag', tone: 'violet', tint: 'violetTint' },
  profile_view: { icon: 'eye', tone: 'own', tint: 'ownTint' },
  new_follower: { icon: 'person-add', tone: 'own', tint: 'ownTint' },
  added_to_list: { icon: 'list', tone: 'accent', tint: 'accentTint' },
  meetup_invitation: { icon: 'mail', tone: 'violet', tint: 'violetTint' },
  meetup_changed: { icon: 'time', tone: 'violet', tint: 'violetTint' },
  meetup_cancelled: { icon: 'close-circle', tone: 'love', tint: 'loveTint' },
  meetup_at_your_place: {
    icon: 'calendar',
    tone: 'violet',
    tint: 'violetTint',
  },
  content_hidden: { icon: 'eye-off', tone: 'love', tint: 'loveTint' },
} as const satisfies Record<
  NotificationType,
  { icon: string; tone: ColorName; tint: ColorName }
>;
