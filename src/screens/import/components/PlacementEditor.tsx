import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceLocation, PreviewPlace } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { PrivatePlaceEditor } from '../../../components/place/privatePlaceEditor/PrivatePlaceEditor';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes } from '../../../styles/tokens';
import { parseMapLink } from '../../../utils/mapLinks/parseMapLink';
import { useOpenLink } from '../useOpenLink';

const LINK_PATTERN = /^https?:\/\/\S+$/;

type Props = {
  place: { id: string } & Pick<
    PreviewPlace,
    'title' | 'category' | 'privateNote' | 'lat' | 'lng'
  >;
  index: number;
  totalCount: number;
  isFinished: boolean;
  isSaving?: boolean;
  requiresNetwork?: boolean;
  onSkip(): void;
  onSave(location: PlaceLocation): void;
};

export function PlacementEditor({
  place: { id, title, category, privateNote, lat, lng },
  index,
  totalCount,
  onSkip,
  ...editorProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const position = lat === null || lng === null ? null : { lat, lng };
  const lines = privateNote.split('\n');
  // The server keeps an unresolved map link in the note, only so that it can be opened here.
  const link = lines.find(
    line => LINK_PATTERN.test(line) && parseMapLink(line),
  );
  const note = lines.filter(line => line !== link).join('\n');

  return (
    <PrivatePlaceEditor
      {...editorProps}
      placeKey={id}
      initialFields={{ title: title ?? '', category, privateNote: note }}
      initialPosition={position}
      heading={t('imports.placementHeading')}
      positionHint={t(
        position ? 'imports.approximateHint' : 'imports.unknownHint',
      )}
      renderTopBar={hasChanges => (
        <>
          <IconButton
            icon="close"
            variant="floating"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <View role="status" style={styles.counter}>
            <Icon name="document-text-outline" size={16} />
            <AppText
              variant="smallBold"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.counterText}
            >
              {t('imports.placementCounter', {
                number: index + 1,
                total: totalCount,
              })}
            </AppText>
          </View>
          <Chip
            isFloating
            label={t('imports.skip')}
            disabled={editorProps.isSaving}
            onPress={hasChanges ? () => setIsConfirmingSkip(true) : onSkip}
            style={styles.skip}
          />
          <ConfirmSheet
            isOpen={isConfirmingSkip}
            onClose={() => setIsConfirmingSkip(false)}
            title={t('common.leaveForm.unsaved.title')}
            message={t('common.leaveForm.unsaved.message')}
            confirm={{
              variant: 'danger',
              label: t('common.leaveForm.unsaved.leave'),
              onPress: () => {
                setIsConfirmingSkip(false);
                onSkip();
              },
            }}
            cancelLabel={t('common.leaveForm.unsaved.stay')}
          />
        </>
      )}
      mapActions={
        link && (
          <IconButton
            icon="open-outline"
            variant="floating"
            label={t('imports.openLink')}
            onPress={() => openLink(link)}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  counter: {
    ...floatingSurface,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  counterText: { flexShrink: 1 },
  skip: { minHeight: sizes.touchTarget },
}));
