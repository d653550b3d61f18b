import { AddNoteScreen } from '../../screens/place/AddNoteScreen';
import { AddSongScreen } from '../../screens/place/AddSongScreen';
import { CheckinScreen } from '../../screens/place/CheckinScreen';
import { EditPlaceScreen } from '../../screens/place/EditPlaceScreen';
import { GalleryPhotoViewerScreen } from '../../screens/place/GalleryPhotoViewerScreen';
import { NotesScreen } from '../../screens/place/NotesScreen';
import { PhotoViewerScreen } from '../../screens/place/PhotoViewerScreen';
import { PlaceDetailScreen } from '../../screens/place/PlaceDetailScreen';
import { PrivateNoteScreen } from '../../screens/place/PrivateNoteScreen';
import {
  EditPrivatePlaceScreen,
  PrivatePlaceScreen,
} from '../../screens/place/PrivatePlaceScreen';
import { SongsScreen } from '../../screens/place/SongsScreen';
import { VisitorPhotosScreen } from '../../screens/place/VisitorPhotosScreen';
import { VisitorPhotoViewerScreen } from '../../screens/place/VisitorPhotoViewerScreen';
import { VisitPhotoViewerScreen } from '../../screens/place/VisitPhotoViewerScreen';
import { FULL_SCREEN_OPTIONS, SHEET_SCREEN_OPTIONS } from '../screenOptions';

/** A swipe from the edge pans the map. */
const MAP_EDITOR_OPTIONS = { gestureEnabled: false };

export const placeScreens = {
  PlaceDetail: {
    screen: PlaceDetailScreen,
    linking: 'places/:placeId',
    options: SHEET_SCREEN_OPTIONS,
  },
  EditPlace: EditPlaceScreen,
  PrivatePlace: { screen: PrivatePlaceScreen, options: MAP_EDITOR_OPTIONS },
  EditPrivatePlace: {
    screen: EditPrivatePlaceScreen,
    options: MAP_EDITOR_OPTIONS,
  },
  PrivateNote: PrivateNoteScreen,
  Checkin: { screen: CheckinScreen, options: SHEET_SCREEN_OPTIONS },
  Notes: NotesScreen,
  AddNote: AddNoteScreen,
  Songs: SongsScreen,
  AddSong: AddSongScreen,
  PhotoViewer: { screen: PhotoViewerScreen, options: FULL_SCREEN_OPTIONS },
  VisitorPhotos: VisitorPhotosScreen,
  VisitorPhotoViewer: {
    screen: VisitorPhotoViewerScreen,
    options: FULL_SCREEN_OPTIONS,
  },
  VisitPhotoViewer: {
    screen: VisitPhotoViewerScreen,
    options: FULL_SCREEN_OPTIONS,
  },
  GalleryPhotoViewer: {
    screen: GalleryPhotoViewerScreen,
    options: FULL_SCREEN_OPTIONS,
  },
};
