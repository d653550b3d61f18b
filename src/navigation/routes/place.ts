import { EditPlaceScreen } from '../../screens/place/EditPlaceScreen';
import { PhotoViewerScreen } from '../../screens/place/PhotoViewerScreen';
import { PlaceDetailScreen } from '../../screens/place/PlaceDetailScreen';
import { FULL_SCREEN_OPTIONS, SHEET_SCREEN_OPTIONS } from '../screenOptions';

export const placeScreens = {
  PlaceDetail: {
    screen: PlaceDetailScreen,
    linking: 'places/:placeId',
    options: SHEET_SCREEN_OPTIONS,
  },
  EditPlace: EditPlaceScreen,
  PhotoViewer: { screen: PhotoViewerScreen, options: FULL_SCREEN_OPTIONS },
};
