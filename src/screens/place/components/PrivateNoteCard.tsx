import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';

const MAX_LINE_COUNT = 8;

type Props = { place: PlaceSummary };

export function PrivateNoteCard({ place: { id, privateNote } }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      label={
        privateNote
          ? t('privatePlace.editNote', { note: privateNote })
          : t('privatePlace.addNote')
      }
      onPress={() => navigation.navigate('PrivateNote', { placeId: id })}
      style={styles.card}
    >
      <Icon name="lock-closed" size={16} tone="own" />
      <AppText
        variant={privateNote ? 'small' : 'smallBold'}
        tone={privateNote ? 'text' : 'own'}
        numberOfLines={MAX_LINE_COUNT}
        style={styles.text}
      >
        {privateNote ?? t('privatePlace.addNote')}
      </AppText>
      <Icon
        name={privateNote ? 'create-outline' : 'add'}
        size={18}
        tone="own"
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.ownTint,
  },
  text: { flex: 1 },
}));
