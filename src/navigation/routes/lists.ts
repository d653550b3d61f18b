import { ListScreen } from '../../screens/lists/ListScreen';
import { AddToListScreen } from '../../screens/lists/AddToListScreen';
import { CreateMeetupScreen } from '../../screens/meetups/CreateMeetupScreen';
import { MeetupScreen } from '../../screens/meetups/MeetupScreen';

export const listScreens = {
  List: { screen: ListScreen, linking: 'lists/:listId' },
  AddToList: AddToListScreen,
};

export const meetupScreens = {
  CreateMeetup: CreateMeetupScreen,
  Meetup: { screen: MeetupScreen, linking: 'meetups/:meetupId' },
};
