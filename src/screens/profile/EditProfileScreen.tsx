import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Avatar } from '../../components/user/Avatar';
import { MAX_DISPLAY_NAME_LENGTH } from '../../config/limits';
import { usePickAvatar, useUpdateProfile } from '../../hooks/queries/profiles';
import { showToast } from '../../stores/toasts';
import { spacing } from '../../styles/tokens';
import { isValidText } from '../../utils/text';
import { ColorPicker, type UserColor } from './components/ColorPicker';

const AVATAR_SIZE = 104;

type Changes = {
  displayName?: string;
  photoKey?: string | null;
  color?: UserColor;
};

export function EditProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const update = useUpdateProfile();
  const avatarPick = usePickAvatar();
  const [changes, setChanges] = useState<Changes>({});
  const draft = { ...account, ...changes };
  const hasChanges =
    draft.displayName.trim() !== account.displayName ||
    draft.photoKey !== account.photoKey ||
    draft.color !== account.color;
  const isNameValid = isValidText(draft.displayName, MAX_DISPLAY_NAME_LENGTH);

  const addChanges = (newChanges: Changes) =>
    setChanges(previous => ({ ...previous, ...newChanges }));
  const pickAvatar = () =>
    avatarPick.mutate(undefined, {
      onSuccess: photoKey => photoKey && addChanges({ photoKey }),
    });

  return (
    <FormScreen
      title={t('people.editProfile')}
      submitLabel={t('common.saveChanges')}
      hasChanges={hasChanges}
      mutation={update}
      isSubmitDisabled={!hasChanges || !isNameValid || avatarPick.isPending}
      onSubmit={() => update.mutate(changes)}
      onSaved={() => {
        showToast({ message: t('people.profileSaved') });
        navigation.goBack();
      }}
    >
      <View style={styles.photo}>
        <Avatar user={draft} size={AVATAR_SIZE} />
        <View style={styles.photoActions}>
          <Button
            isCompact
            requiresNetwork
            variant="secondary"
            icon="image-outline"
            label={t(draft.photoKey ? 'people.changePhoto' : 'people.addPhoto')}
            isLoading={avatarPick.isPending}
            onPress={pickAvatar}
          />
          {draft.photoKey && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.remove')}
              onPress={() => addChanges({ photoKey: null })}
            />
          )}
        </View>
      </View>
      <View>
        <SectionHeader title={t('people.displayName')} />
        <TextField
          label={t('people.displayName')}
          value={draft.displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          error={!isNameValid && t('people.displayNameRequired')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onChangeText={displayName => addChanges({ displayName })}
        />
      </View>
      <View>
        <SectionHeader title={t('people.color')} />
        <ColorPicker
          value={draft.color}
          onChange={color => addChanges({ color })}
        />
      </View>
      <AppText variant="small" tone="textSecondary">
        {t('people.colorHint')}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', gap: spacing.md },
  photoActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
