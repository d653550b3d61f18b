import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NoteSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { UserRow } from '../../../components/user/UserRow';
import { useDeleteNote, useToggleReaction } from '../../../hooks/queries/notes';
import { usePlace } from '../../../hooks/queries/places';
import { formatDate } from '../../../i18n/format';
import { sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { ContentMenu } from './ContentMenu';
import { ReactionBar } from './ReactionBar';

type Props = { placeId: string; note: NoteSummary };

export function NoteRow({ placeId, note }: Props) {
  const { t } = useTranslation();
  const placeOwnerId = usePlace(placeId).data?.owner.id;
  const toggleReaction = useToggleReaction(placeId);
  const deletion = useDeleteNote(placeId);

  return (
    <View>
      <UserRow
        user={note.author}
        subtitle={joinDetails(
          note.isInitial && t('place.notes.initial'),
          formatDate(note.createdAt, { isMonthShort: true }),
        )}
        trailing={
          <View style={styles.menu}>
            <ContentMenu
              kind="note"
              id={note.id}
              authorId={note.author.id}
              placeOwnerId={placeOwnerId}
              label={t('place.notes.options', {
                username: note.author.username,
              })}
              onDelete={() => deletion.mutate(note.id)}
            />
          </View>
        }
      />
      <View style={styles.body}>
        <AppText selectable>{note.text}</AppText>
        {!!note.hiddenReason && (
          <AppText variant="small" tone="danger">
            {t('place.hiddenNotice', { reason: note.hiddenReason })}
          </AppText>
        )}
        <ReactionBar
          key={note.id}
          note={note}
          onToggle={emoji => toggleReaction(note, emoji)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -spacing.sm },
  body: { paddingLeft: sizes.touchTarget + spacing.md },
});
