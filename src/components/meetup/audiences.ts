import type { MeetupAudience } from '../../api/generated';
import type { IconName } from '../common/Icon';

export const AUDIENCES: MeetupAudience[] = ['public', 'friends', 'invited'];

export const AUDIENCE_ICONS: Record<MeetupAudience, IconName> = {
  public: 'earth-outline',
  friends: 'people-outline',
  invited: 'lock-closed-outline',
};
