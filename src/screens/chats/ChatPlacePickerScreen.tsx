import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../api/generated';
import { Screen } from '../../components/layout/Screen';
import { PlacePicker } from '../../components/place/PlacePicker';
import { enqueueMessage } from '../../hooks/queries/messages';

type Props = StaticScreenProps<{ chatId: string }>;

export function ChatPlacePickerScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function sendPlace({ photoKey, ...place }: PlaceSummary) {
    // A second tap can occur during the closing transition.
    if (navigation.isFocused() && photoKey) {
      enqueueMessage(params.chatId, {
        text: null,
        place: { ...place, photoKey },
      });
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('chats.sendPlace')}>
      <PlacePicker onPick={sendPlace} />
    </Screen>
  );
}
