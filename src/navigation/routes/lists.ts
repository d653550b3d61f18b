import { AddListPlaceScreen } from '../../screens/lists/AddListPlaceScreen';
import { AddToListScreen } from '../../screens/lists/AddToListScreen';
import { ListMembersScreen } from '../../screens/lists/ListMembersScreen';
import { ListScreen } from '../../screens/lists/ListScreen';
import { CreateMeetupScreen } from '../../screens/meetups/CreateMeetupScreen';
import { EditMeetupScreen } from '../../screens/meetups/EditMeetupScreen';
import { InviteToMeetupScreen } from '../../screens/meetups/InviteToMeetupScreen';
import { MeetupScreen } from '../../screens/meetups/MeetupScreen';

export const listScreens = {
  List: { screen: ListScreen, linking: 'lists/:listId' },
  ListMembers: ListMembersScreen,
  AddListPlace: AddListPlaceScreen,
  AddToList: AddToListScreen,
};

export const meetupScreens = {
  CreateMeetup: CreateMeetupScreen,
  EditMeetup: EditMeetupScreen,
  InviteToMeetup: InviteToMeetupScreen,
  Meetup: { screen: MeetupScreen, linking: 'meetups/:meetupId' },
};
