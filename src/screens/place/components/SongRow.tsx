import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Bounce } from '../../../components/common/Bounce';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { Touchable } from '../../../components/common/Touchable';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import {
  useDeleteSong,
  useToggleSongHeart,
} from '../../../hooks/queries/songs';
import { useTheme } from '../../../styles/theme';
import { sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { useSongPlayback } from '../hooks/useSongPlayback';
import { ContentMenu } from './ContentMenu';

type Props = { placeId: string; song: SongSummary };

export function SongRow({ placeId, song }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playback = useSongPlayback(song);
  const toggleHeart = useToggleSongHeart();
  const deletion = useDeleteSong(placeId);
  const isOwn = useAccount().id === song.addedBy.id;
  const { title, hiddenReason: reason, isHearted } = song;
  const { link, isPlaying } = playback;
  const heartTone = isHearted ? 'love' : 'textSecondary';

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails(
          song.artist,
          isOwn && t('place.songs.addedByYou'),
          reason && t('place.hiddenNotice', { reason }),
        )}
        leading={
          <IconButton
            icon={isPlaying ? 'stop' : 'play'}
            variant={isPlaying ? 'filled' : 'secondary'}
            color={playback.isLoading ? 'transparent' : undefined}
            label={t(isPlaying ? 'place.songs.stop' : 'place.songs.listen', {
              title,
            })}
            requiresNetwork={!!link?.isAudioFile && !isPlaying}
            onPress={isPlaying ? playback.stopPlayback : playback.startPlayback}
          >
            {playback.isLoading && (
              <ActivityIndicator
                aria-hidden
                color={colors.textInverse}
                style={StyleSheet.absoluteFill}
              />
            )}
          </IconButton>
        }
        trailing={
          <View style={styles.actions}>
            <Touchable
              role="checkbox"
              label={t('place.songs.heart', { title, count: song.heartCount })}
              aria-checked={isHearted}
              requiresNetwork
              onPress={() => toggleHeart(song)}
              style={styles.heart}
            >
              <Bounce key={song.id} isActive={isHearted}>
                <Icon
                  name={isHearted ? 'heart' : 'heart-outline'}
                  size={18}
                  tone={heartTone}
                />
              </Bounce>
              <AppText variant="smallBold" tone={heartTone}>
                {song.heartCount}
              </AppText>
            </Touchable>
            <ContentMenu
              kind="song"
              id={song.id}
              authorId={song.addedBy.id}
              label={t('place.songs.options', { title })}
              onDelete={() => {
                playback.stopPlayback();
                deletion.mutate(song.id);
              }}
            />
          </View>
        }
      />
      {link && (
        <ConfirmSheet
          isOpen={playback.isHostPromptOpen}
          onClose={playback.closeHostPrompt}
          title={t('place.songs.hostTitle', { host: link.host })}
          message={t('place.songs.hostMessage')}
          confirm={{
            variant: 'primary',
            label: t('place.songs.listenAction'),
            onPress: () => playback.acceptHost(link.host),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
  heart: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
