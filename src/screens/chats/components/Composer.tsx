import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import { MAX_MESSAGE_LENGTH } from '../../../config/limits';
import { enqueueMessage } from '../../../hooks/queries/messages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { setChatDraft, useChatDrafts } from '../../../stores/chatDrafts';
import { useTheme } from '../../../styles/theme';
import { sizes, spacing } from '../../../styles/tokens';
import { cleanText, isValidText } from '../../../utils/text';

type Props = { chatId: string };

export function Composer({ chatId }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const text = useChatDrafts(drafts => drafts[chatId] ?? '');
  const canSend = isOnline && isValidText(text, MAX_MESSAGE_LENGTH);

  function sendText() {
    enqueueMessage(chatId, { text: cleanText(text), place: null });
    setChatDraft(chatId, '');
  }

  return (
    <View style={styles.composer}>
      <IconButton
        icon="location-outline"
        variant="secondary"
        label={t('chats.sendPlace')}
        requiresNetwork
        onPress={() => navigation.navigate('ChatPlacePicker', { chatId })}
        style={styles.button}
      />
      <View style={styles.field}>
        <TextField
          label={t('chats.message')}
          placeholder={t(
            isOnline ? 'chats.message' : 'chats.offlinePlaceholder',
          )}
          value={text}
          maxLength={MAX_MESSAGE_LENGTH}
          onChangeText={newText => setChatDraft(chatId, newText)}
          readOnly={!isOnline}
          multiline
          isRound
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant={canSend ? 'filled' : 'secondary'}
        label={t('chats.send')}
        color={canSend ? undefined : colors.textTertiary}
        disabled={!canSend}
        onPress={sendText}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  button: { marginBottom: (sizes.control - sizes.touchTarget) / 2 },
});
